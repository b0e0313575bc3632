import { incidentDraftSlice } from '../modules/incident/store/incident-draft.slice';
import { proofDraftsSlice } from '../modules/job/store/proof-drafts.slice';
import { draftPhotosSlice } from '../modules/photo/store/draft-photos.slice';
import { shiftDraftsSlice } from '../modules/shift/store/shift-drafts.slice';
import { outboxSlice } from '../modules/sync/store/outbox.slice';
import { pushSettingsSlice } from '../modules/sync/store/push-settings.slice';
import { snapshotSlice } from '../modules/sync/store/snapshot.slice';
import { syncHistorySlice } from '../modules/sync/store/sync-history.slice';
import { syncStatusSlice } from '../modules/sync/store/sync-status.slice';

/** redux-persist stores each under its own key. A change of shape needs a migration in `store-format.ts`. */
export const PERSISTED_REDUCERS = {
  [draftPhotosSlice.name]: draftPhotosSlice.reducer,
  [incidentDraftSlice.name]: incidentDraftSlice.reducer,
  [proofDraftsSlice.name]: proofDraftsSlice.reducer,
  [pushSettingsSlice.name]: pushSettingsSlice.reducer,
  [shiftDraftsSlice.name]: shiftDraftsSlice.reducer,
  [snapshotSlice.name]: snapshotSlice.reducer,
  [syncHistorySlice.name]: syncHistorySlice.reducer,
};

/** The outbox service stores the outbox itself, item by item. */
export const UNPERSISTED_REDUCERS = {
  [outboxSlice.name]: outboxSlice.reducer,
  [syncStatusSlice.name]: syncStatusSlice.reducer,
};
