import type { ReactNode, SubmitEvent } from 'react';
import { ErrorNotice } from '../ui/error-notice.component';
import { useDrivers, usePost } from './dispatch.hook';

interface DriverFormProps {
  /** The `/dispatch` path that the form posts to. */
  path: string;
  submitLabel: string;
  /** Returns the request body without `driverId`. */
  createBody(values: FormData): object;
  children: ReactNode;
}

/** A form that sends something to one driver. */
export function DriverForm({
  path,
  submitLabel,
  createBody,
  children,
}: DriverFormProps) {
  const { mutate, isPending, error } = usePost(path);
  const drivers = useDrivers()
    .data?.filter(({ status }) => status === 'active')
    .sort((a, b) => a.displayName.localeCompare(b.displayName));

  function submitForm(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const form = event.currentTarget;
    const values = new FormData(form);
    mutate(
      { driverId: values.get('driverId'), ...createBody(values) },
      { onSuccess: () => form.reset() },
    );
  }

  return (
    <form className="card" onSubmit={submitForm}>
      <div className="fields">
        <label>
          Driver
          <select name="driverId" required>
            {drivers?.map(({ id, displayName }) => (
              <option key={id} value={id}>
                {displayName}
              </option>
            ))}
          </select>
        </label>
        {children}
      </div>
      <footer>
        <button className="button primary" disabled={isPending || !drivers}>
          {submitLabel}
        </button>
        <ErrorNotice error={error} />
      </footer>
    </form>
  );
}
