import { ErrorNotice } from '../ui/error-notice.component';
import { usePost } from './dispatch.hook';

interface ActionButtonProps {
  label: string;
  /** The `/dispatch` path that a click posts to. */
  path: string;
  isPrimary?: boolean;
}

export function ActionButton({ label, path, isPrimary }: ActionButtonProps) {
  const { mutate, isPending, error } = usePost(path);
  return (
    <>
      <button
        className={isPrimary ? 'button primary' : 'button'}
        disabled={isPending}
        onClick={() => mutate({})}
      >
        {label}
      </button>
      <ErrorNotice error={error} />
    </>
  );
}
