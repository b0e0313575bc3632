import type {
  JobChangeRequest,
  JobStatus,
  StopChangeRequest,
  StopStatus,
} from '../schemas/job.schema';

export type StopRefusal =
  | 'job_cancelled'
  | 'job_not_started'
  | 'invalid_transition'
  | 'proof_required'
  | 'fail_reason_required';
export type JobRefusal =
  'job_cancelled' | 'invalid_transition' | 'stops_unfinished';

const PREVIOUS_STOP_STATUS = {
  arrived: 'pending',
  delivered: 'arrived',
  failed: 'arrived',
} as const;
const PREVIOUS_JOB_STATUS = {
  in_progress: 'assigned',
  completed: 'in_progress',
} as const;

export function isStopFinished({ status }: { status: StopStatus }): boolean {
  return status === 'delivered' || status === 'failed';
}

export function findStopRefusal(
  current: { jobStatus: JobStatus; stopStatus: StopStatus },
  change: Pick<StopChangeRequest, 'status' | 'failReason' | 'proofs'>,
): StopRefusal | null {
  if (current.jobStatus === 'cancelled') {
    return 'job_cancelled';
  }
  if (current.jobStatus === 'assigned') {
    return 'job_not_started';
  }
  if (current.stopStatus !== PREVIOUS_STOP_STATUS[change.status]) {
    return 'invalid_transition';
  }
  if (change.status === 'delivered' && !change.proofs?.length) {
    return 'proof_required';
  }
  if (change.status === 'failed' && !change.failReason) {
    return 'fail_reason_required';
  }
  return null;
}

export function findJobRefusal(
  job: { status: JobStatus; stops: readonly { status: StopStatus }[] },
  nextStatus: JobChangeRequest['status'],
): JobRefusal | null {
  if (job.status === 'cancelled') {
    return 'job_cancelled';
  }
  if (job.status !== PREVIOUS_JOB_STATUS[nextStatus]) {
    return 'invalid_transition';
  }
  if (nextStatus === 'completed' && !job.stops.every(isStopFinished)) {
    return 'stops_unfinished';
  }
  return null;
}
