import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { driveLocationSchema, type DriveLocation } from '../../services/drive/driveProvider';

const syncSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** Stays set while sync is off, so that turning it on again needs no new choice. */
  location: driveLocationSchema.nullable(),
  /** When a pass over `location` last ended without a failure. */
  lastSyncedAt: z.iso.datetime().nullable(),
});

const initialState: z.infer<typeof syncSettingsSchema> = { isEnabled: false, location: null, lastSyncedAt: null };

export const storedSyncSettingsSchema = syncSettingsSchema.catch(initialState);

export const syncSettingsSlice = createSlice({
  name: 'syncSettings',
  initialState,
  reducers: {
    syncToggled(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
    },
    syncLocationChanged: (_state, action: PayloadAction<DriveLocation>) => ({
      isEnabled: true,
      location: action.payload,
      lastSyncedAt: null,
    }),
    librarySynced(state, action: PayloadAction<string>) {
      state.lastSyncedAt = action.payload;
    },
  },
  selectors: {
    /** Null while sync is off. */
    selectSyncLocation: (state) => (state.isEnabled ? state.location : null),
    selectLastSyncedAt: (state) => state.lastSyncedAt,
  },
});

export const { syncToggled, syncLocationChanged, librarySynced } = syncSettingsSlice.actions;
export const { selectSyncLocation, selectLastSyncedAt } = syncSettingsSlice.selectors;
