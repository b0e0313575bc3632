import type { Job, JobStatus } from '@vanround/contract';
import { formatTimestamp, joinDetails } from '../ui/format.util';
import type { Status } from '../ui/pill.component';
import { ActionButton } from './action-button.component';
import { useDriverName } from './dispatch.hook';
import { RecordCard } from './record-card.component';
import { StopRow } from './stop-row.component';

const STATUSES: Record<JobStatus, Status> = {
  assigned: { tone: 'neutral', icon: 'ellipse-outline', label: 'Assigned' },
  in_progress: { tone: 'brand', icon: 'navigate', label: 'In progress' },
  completed: { tone: 'good', icon: 'checkmark-circle', label: 'Completed' },
  cancelled: { tone: 'bad', icon: 'ban', label: 'Cancelled' },
};

export function JobCard({ job }: { job: Job }) {
  const driverName = useDriverName(job.driverId);
  const doneCount = job.stops.filter(
    ({ status }) => status === 'delivered' || status === 'failed',
  ).length;
  const hasProgress = job.stops.some(
    ({ status, proofs }) => status !== 'pending' || proofs.length > 0,
  );

  return (
    <RecordCard
      icon="cube-outline"
      title={job.reference}
      subtitle={joinDetails(
        driverName,
        `${formatTimestamp(job.windowStart)} – ${formatTimestamp(job.windowEnd)}`,
      )}
      status={STATUSES[job.status]}
    >
      <details open={hasProgress}>
        <summary>
          {doneCount} of {job.stops.length} stops done
          <progress value={doneCount} max={job.stops.length} aria-hidden />
        </summary>
        <ol>
          {job.stops.map(stop => (
            <StopRow key={stop.id} stop={stop} />
          ))}
        </ol>
      </details>
      <footer>
        {(job.status === 'assigned' || job.status === 'in_progress') && (
          <ActionButton label="Cancel job" path={`/jobs/${job.id}/cancel`} />
        )}
      </footer>
    </RecordCard>
  );
}
