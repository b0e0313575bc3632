import type { ShiftRefusal } from '@vanround/contract';
import type { DispatchShift } from '@vanround/contract/dispatch';
import { formatTimestamp, joinDetails } from '../ui/format.util';
import { Icon } from '../ui/icon.component';
import type { Status } from '../ui/pill.component';
import { ActionButton } from './action-button.component';
import { PhotoGrid } from './photo-grid.component';
import { RecordCard } from './record-card.component';

const REVIEW_TEXTS: Record<ShiftRefusal, string> = {
  shift_already_open: 'The driver already had an open shift.',
  vehicle_not_assigned: 'The van is not assigned to this driver.',
  vehicle_out_of_service: 'The van is out of service.',
  vehicle_in_use: 'Another driver had the van at that time.',
};

function getStatus({ state, forceClosedAt }: DispatchShift): Status {
  if (state === 'active') {
    return { tone: 'good', icon: 'time-outline', label: 'On shift' };
  }
  return {
    tone: 'neutral',
    icon: 'moon-outline',
    label: forceClosedAt ? 'Closed by dispatch' : 'Ended',
  };
}

export function ShiftCard({ shift }: { shift: DispatchShift }) {
  const { id, startedAt, endedAt, startMileageKm, endMileageKm, reviewReason } =
    shift;
  const mileageText = joinDetails(
    startMileageKm !== null &&
      `Start ${startMileageKm.toLocaleString('en')} km`,
    endMileageKm !== null && `End ${endMileageKm.toLocaleString('en')} km`,
  );

  return (
    <RecordCard
      icon="qr-code-outline"
      title={joinDetails('Check-in', shift.vehiclePlate)}
      subtitle={joinDetails(
        shift.driverName,
        formatTimestamp(startedAt),
        endedAt && `until ${formatTimestamp(endedAt)}`,
      )}
      status={getStatus(shift)}
    >
      {reviewReason && (
        <p className="notice" data-tone="warning">
          {REVIEW_TEXTS[reviewReason]}
        </p>
      )}
      {shift.notes && <p className="user-text">{shift.notes}</p>}
      <PhotoGrid photoIds={shift.photoIds} photos={shift.photos} />
      {mileageText && (
        <p className="detail">
          <Icon name="speedometer-outline" />
          {mileageText}
        </p>
      )}
      <footer>
        {reviewReason && (
          <ActionButton
            label="Resolve"
            path={`/shifts/${id}/resolve`}
            isPrimary
          />
        )}
        {shift.state === 'active' && (
          <ActionButton label="Close shift" path={`/shifts/${id}/close`} />
        )}
      </footer>
    </RecordCard>
  );
}
