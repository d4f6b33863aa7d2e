import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { DEFAULT_CALIBRATION } from '../engine/export/calibration';
import { LANGUAGES } from '../i18n/languages';

/** A null value follows the system. */
const settingsSchema = z.object({
  unit: z.enum(['mm', 'in']).nullable().default(null),
  language: z.enum(LANGUAGES).nullable().default(null),
  appearance: z.enum(['light', 'dark']).nullable().default(null),
  /** Screen points per millimetre, as the user calibrated them. */
  screenScale: z.number().positive().nullable().default(null),
  printerCalibration: z
    .object({ offsetX: z.number(), offsetY: z.number(), scaleX: z.number().positive(), scaleY: z.number().positive() })
    .default(DEFAULT_CALIBRATION),
});

export type Settings = z.infer<typeof settingsSchema>;

const initialState = settingsSchema.parse({});

export const storedSettingsSchema = settingsSchema.catch(initialState);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
