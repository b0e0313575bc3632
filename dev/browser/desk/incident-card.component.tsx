import type { IncidentType } from '@vanround/contract';
import type { DispatchIncident } from '@vanround/contract/dispatch';
import { formatTimestamp, joinDetails } from '../ui/format.util';
import { Icon } from '../ui/icon.component';
import type { Status } from '../ui/pill.component';
import { ActionButton } from './action-button.component';
import { PhotoGrid } from './photo-grid.component';
import { RecordCard } from './record-card.component';

const TYPE_LABELS: Record<IncidentType, string> = {
  collision: 'Collision',
  scratch_dent: 'Scratch or dent',
  glass: 'Glass',
  tyre: 'Tyre',
  mechanical: 'Mechanical',
  theft_vandalism: 'Theft or vandalism',
  other: 'Other damage',
};

const STATUSES: Record<DispatchIncident['state'], Status> = {
  submitted: { tone: 'bad', icon: 'alert-circle', label: 'New' },
  acknowledged: {
    tone: 'good',
    icon: 'checkmark-circle',
    label: 'Acknowledged',
  },
};

function IncidentPosition({ lat, lng, accuracyM }: DispatchIncident) {
  if (lat === null || lng === null) {
    return 'Position unavailable';
  }
  return (
    <a
      href={`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`}
      target="_blank"
      rel="noreferrer"
    >
      {joinDetails(
        `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
        accuracyM !== null && `within ${Math.round(accuracyM)} m`,
      )}
    </a>
  );
}

export function IncidentCard({ incident }: { incident: DispatchIncident }) {
  return (
    <RecordCard
      icon="warning-outline"
      tone="bad"
      title={joinDetails(TYPE_LABELS[incident.type], incident.vehiclePlate)}
      subtitle={joinDetails(
        incident.driverName,
        formatTimestamp(incident.occurredAt),
        `received ${formatTimestamp(incident.receivedAt)}`,
      )}
      status={STATUSES[incident.state]}
    >
      {incident.description && (
        <p className="user-text">{incident.description}</p>
      )}
      <PhotoGrid photoIds={incident.photoIds} photos={incident.photos} />
      <p className="detail">
        <Icon name="location-outline" />
        <IncidentPosition {...incident} />
      </p>
      <footer>
        {incident.state === 'submitted' && (
          <ActionButton
            label="Acknowledge"
            path={`/incidents/${incident.id}/acknowledge`}
            isPrimary
          />
        )}
        <a
          className="button"
          href={incident.reportUrl}
          target="_blank"
          rel="noreferrer"
        >
          Open report
          <Icon name="open-outline" />
        </a>
      </footer>
    </RecordCard>
  );
}
