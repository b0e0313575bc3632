import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type {
  DriverOutboxItem,
  WriteReceipt,
} from '../interfaces/driver-write.interface';

interface OutboxState {
  /** In ascending `sequence`. */
  items: DriverOutboxItem[];
}

const initialState: OutboxState = { items: [] };

// Iterating over the draft would create an Immer proxy for each of up to thousands of items.
function getPlainItems(state: OutboxState): DriverOutboxItem[] {
  return (original(state) ?? state).items;
}

/** Only the outbox service dispatches these actions, since it also updates the storage. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** The items are durable. Draft slices react by dropping the drafts that became items. */
    itemsStored: (state, { payload }: PayloadAction<DriverOutboxItem[]>) => ({
      items: [...getPlainItems(state), ...payload],
    }),
    itemsReplaced(state, { payload }: PayloadAction<DriverOutboxItem[]>) {
      const replacements = new Map(payload.map(item => [item.id, item]));
      return {
        items: getPlainItems(state).map(
          item => replacements.get(item.id) ?? item,
        ),
      };
    },
    itemDelivered: (
      state,
      {
        payload,
      }: PayloadAction<{ item: DriverOutboxItem; receipt: WriteReceipt }>,
    ) => ({
      items: getPlainItems(state).filter(item => item.id !== payload.item.id),
    }),
    itemsDiscarded: (state, { payload: itemIds }: PayloadAction<string[]>) => ({
      items: getPlainItems(state).filter(item => !itemIds.includes(item.id)),
    }),
  },
  selectors: {
    selectOutboxItems: state => state.items,
    selectUnsentCount: state => state.items.length,
  },
});

export const { itemsStored, itemsReplaced, itemDelivered, itemsDiscarded } =
  outboxSlice.actions;
export const { selectOutboxItems, selectUnsentCount } = outboxSlice.selectors;
