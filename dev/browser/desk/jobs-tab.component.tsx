import type { Job } from '@vanround/contract';
import { SAMPLE_STOPS } from '../../fleet/sample-stops';
import { useList } from './dispatch.hook';
import { DriverForm } from './driver-form.component';
import { JobCard } from './job-card.component';
import { RecordList } from './record-list.component';

const WINDOW_DURATION_MS = 4 * 3_600_000;
const FIRST_REFERENCE_NUMBER = 48_300;

function createJobBody(values: FormData) {
  return {
    reference: values.get('reference'),
    windowStart: new Date().toISOString(),
    windowEnd: new Date(Date.now() + WINDOW_DURATION_MS).toISOString(),
    stops: SAMPLE_STOPS.slice(0, Number(values.get('stopCount'))),
  };
}

export function JobsTab() {
  const jobs = useList<Job>('/jobs');
  const nextReference = `NL-${FIRST_REFERENCE_NUMBER + (jobs.data?.length ?? 0)}`;

  return (
    <>
      <DriverForm
        path="/jobs"
        submitLabel="Assign job"
        createBody={createJobBody}
      >
        <label>
          Reference
          <input name="reference" defaultValue={nextReference} required />
        </label>
        <label className="narrow">
          Stops
          <input
            name="stopCount"
            type="number"
            min={1}
            max={SAMPLE_STOPS.length}
            defaultValue={3}
            required
          />
        </label>
      </DriverForm>
      <RecordList
        query={jobs}
        emptyText="No jobs yet. Assign one above."
        renderRecord={job => <JobCard job={job} />}
      />
    </>
  );
}
