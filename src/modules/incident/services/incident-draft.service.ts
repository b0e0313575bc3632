import { v4 as createUuid } from 'uuid';
import { discardDraftPhotos } from '../../photo/services/draft-photo.service';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import {
  incidentDraftChanged,
  selectIncidentDraft,
  selectIncidentPhotos,
  type IncidentDraft,
  type IncidentDraftState,
} from '../store/incident-draft.slice';

type IncidentContext = DriverContext<IncidentDraftState>;

/** Creates the draft, or changes the existing draft's vehicle and type. */
export function upsertIncidentDraft(
  { store }: IncidentContext,
  subject: Pick<IncidentDraft, 'vehicle' | 'type'>,
): IncidentDraft {
  const draft = {
    id: createUuid(),
    description: '',
    ...selectIncidentDraft(store.getState()),
    ...subject,
  };
  store.dispatch(incidentDraftChanged(draft));
  return draft;
}

export async function discardIncidentDraft(
  context: IncidentContext,
): Promise<void> {
  await discardDraftPhotos(
    context,
    selectIncidentPhotos(context.store.getState()),
  );
  context.store.dispatch(incidentDraftChanged(null));
}
