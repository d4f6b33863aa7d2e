import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { PAPER_IDS } from '../engine/document/customStock';
import {
  COLOR_MODES,
  DEFAULT_EXPORT_OPTIONS,
  DPI_VALUES,
  EXPORT_FORMATS,
  getRequiredFeatures,
  ZPL_DPI_VALUES,
  type ExportOptions,
} from '../engine/export/exportOptions';
import { selectDocument } from './editor/selectors';
import { selectIsPro } from './entitlementSlice';
import { documentDeleted } from './library/librarySlice';
import type { AppThunk, RootState } from './store';

/** The options that a document keeps between outputs. Records, copies and the start position belong to one run. */
export type ExportSettings = Pick<ExportOptions, keyof typeof exportSettingsSchema.shape>;

interface SettingsEntry {
  documentId: string;
  settings: ExportSettings;
}

const exportSettingsSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  dpi: z.literal(DPI_VALUES),
  zplDpi: z.literal(ZPL_DPI_VALUES),
  colorMode: z.enum(COLOR_MODES),
  includeBleed: z.boolean(),
  plainPaper: z.enum(PAPER_IDS).nullable(),
});

const DEFAULT_SETTINGS: ExportSettings = exportSettingsSchema.parse(DEFAULT_EXPORT_OPTIONS);

/** The settings are not part of the document, because they suit the printers of this device. */
const initialState: SettingsEntry[] = [];

export const storedExportSettingsSchema = z
  .array(z.object({ documentId: z.string(), settings: exportSettingsSchema }))
  .catch([]);

function omitEntry(entries: SettingsEntry[], documentId: string): SettingsEntry[] {
  return entries.filter((entry) => entry.documentId !== documentId);
}

export const exportSettingsSlice = createSlice({
  name: 'exportSettings',
  initialState,
  reducers: {
    exportSettingsChanged: (state, { payload }: PayloadAction<SettingsEntry>) => [
      payload,
      ...omitEntry(state, payload.documentId),
    ],
  },
  extraReducers(builder) {
    builder.addCase(documentDeleted, (state, { payload }) => omitEntry(state, payload));
  },
});

/** The PDF format has every option that can need Pro, so it also reveals one that `settings.format` ignores. */
function doSettingsNeedPro(settings: ExportSettings): boolean {
  return [settings.format, 'pdf' as const].some(
    (format) => getRequiredFeatures({ ...DEFAULT_EXPORT_OPTIONS, ...settings, format }).length > 0,
  );
}

/** The settings of the open document, or the defaults when they are locked after a refund. */
export function selectExportSettings(state: RootState): ExportSettings {
  const { id } = selectDocument(state);
  const settings = state.exportSettings.find((entry) => entry.documentId === id)?.settings;
  return settings && (selectIsPro(state) || !doSettingsNeedPro(settings)) ? settings : DEFAULT_SETTINGS;
}

export function changeExportSettings(changes: Partial<ExportSettings>): AppThunk {
  return (dispatch, getState) => {
    const documentId = selectDocument(getState()).id;
    const settings = { ...selectExportSettings(getState()), ...changes };
    dispatch(exportSettingsSlice.actions.exportSettingsChanged({ documentId, settings }));
  };
}
