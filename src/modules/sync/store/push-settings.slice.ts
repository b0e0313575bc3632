import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationSettings } from '@vanround/contract';

/** Reported in full on every sync, so a change needs no outbox item. */
interface PushSettingsState {
  pushToken: string | null;
  notifications: NotificationSettings;
  wasPermissionRequested: boolean;
}

const initialState: PushSettingsState = {
  pushToken: null,
  notifications: { job: true, shift: true, tip: true },
  wasPermissionRequested: false,
};

export const pushSettingsSlice = createSlice({
  name: 'pushSettings',
  initialState,
  reducers: {
    pushSettingsChanged: (
      state,
      { payload }: PayloadAction<Partial<PushSettingsState>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { pushSettingsChanged } = pushSettingsSlice.actions;
export const selectPushSettings = pushSettingsSlice.selectSlice;
