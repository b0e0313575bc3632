import type {
  AssignedVehicle,
  CheckInRequest,
  CheckOutRequest,
  DeletionRequest,
  Driver,
  Incident,
  IncidentRequest,
  Job,
  JobChangeRequest,
  MileageReading,
  MileageRequest,
  Photo,
  PhotoFields,
  Shift,
  Stop,
  StopChangeRequest,
  Tip,
  TipAcknowledgementRequest,
} from '@vanround/contract';
import type { OutboxItem } from '../../../core/outbox/outbox.interface';

/** Everything that a driver can record. This is a stored format: a change needs a migration. */
export type DriverWrite = {
  /** Identifies the write to the driver: a plate, a job reference, an address or a tip title. */
  label: string;
} & (
  | { kind: 'checkIn'; body: CheckInRequest }
  | {
      kind: 'checkOut';
      body: CheckOutRequest;
      shiftId: string;
      vehicleId: string;
    }
  | { kind: 'incident'; body: IncidentRequest }
  | { kind: 'photo'; body: PhotoFields }
  | { kind: 'jobChange'; body: JobChangeRequest; jobId: string }
  | {
      kind: 'stopChange';
      body: StopChangeRequest;
      jobId: string;
      stopId: string;
    }
  | { kind: 'mileage'; body: MileageRequest }
  | {
      kind: 'tipAcknowledgement';
      body: TipAcknowledgementRequest;
      tipId: string;
    }
  | { kind: 'deletionRequest'; body: DeletionRequest }
);

export type WriteKind = DriverWrite['kind'];
export type WriteOfKind<Kind extends WriteKind> = Extract<
  DriverWrite,
  { kind: Kind }
>;
export type DriverOutboxItem = OutboxItem<DriverWrite>;

export type ServerRecord =
  | { entity: 'shift'; value: Shift }
  | { entity: 'incident'; value: Incident }
  | { entity: 'photo'; value: Photo }
  | { entity: 'job'; value: Job }
  | { entity: 'stop'; value: Stop }
  | { entity: 'mileageReading'; value: MileageReading }
  | { entity: 'vehicle'; value: AssignedVehicle }
  | { entity: 'tip'; value: Tip }
  | { entity: 'driver'; value: Driver };

export interface WriteReceipt {
  record: ServerRecord;
  /** The problem code if the server rejected the write with 409 or 422. */
  conflictCode: string | null;
}
