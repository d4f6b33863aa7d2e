/* eslint-disable @typescript-eslint/no-require-imports */
import type { ComponentType } from 'react';
import type { StackRoutes, TabRoutes } from './routes';

type ScreenName = Exclude<keyof StackRoutes | keyof TabRoutes, 'Tabs'>;

/** A screen's module is evaluated when the screen first opens, which keeps the engine's libraries out of launch. */
export const SCREEN_LOADERS: Record<ScreenName, () => ComponentType> = {
  Library: () => require('../screens/library/LibraryScreen').LibraryScreen,
  Templates: () => require('../screens/templates/TemplatesScreen').TemplatesScreen,
  Scan: () => require('../screens/scan/ScanScreen').ScanScreen,
  Settings: () => require('../screens/settings/SettingsScreen').SettingsScreen,
  Editor: () => require('../screens/editor/EditorScreen').EditorScreen,
  Data: () => require('../screens/data/DataScreen').DataScreen,
  DataRows: () => require('../screens/data/DataRowsScreen').DataRowsScreen,
  Layout: () => require('../screens/layout/LayoutScreen').LayoutScreen,
  Preview: () => require('../screens/preview/PreviewScreen').PreviewScreen,
  ScanCheck: () => require('../screens/scan/ScanCheckScreen').ScanCheckScreen,
  ScreenCalibration: () => require('../screens/settings/ScreenCalibrationScreen').ScreenCalibrationScreen,
  PrinterCalibration: () => require('../screens/settings/PrinterCalibrationScreen').PrinterCalibrationScreen,
  Privacy: () => require('../screens/settings/PrivacyScreen').PrivacyScreen,
  Licenses: () => require('../screens/settings/LicensesScreen').LicensesScreen,
  NewLabel: () => require('../screens/labelSetup/NewLabelScreen').NewLabelScreen,
  LabelSettings: () => require('../screens/labelSetup/LabelSettingsScreen').LabelSettingsScreen,
  Export: () => require('../screens/export/ExportScreen').ExportScreen,
  Paywall: () => require('../screens/paywall/PaywallScreen').PaywallScreen,
};
