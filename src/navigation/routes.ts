import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecordScope } from '../engine/export/exportOptions';
import type { ProFeature } from '../engine/features';

export type TabRoutes = {
  Library: undefined;
  Templates: undefined;
  Scan: undefined;
  Settings: undefined;
};

/** The routes from `Editor` to `ScanCheck` show the store's open document, with its selected element and record. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewLabel: undefined;
  Editor: undefined;
  LabelSettings: undefined;
  Data: undefined;
  /** `rowIndex` opens that row for editing. */
  DataRows: { rowIndex: number } | undefined;
  /** Print / Export passes its `recordScope`, and Layout then returns to it. */
  Layout: { recordScope: RecordScope } | undefined;
  Preview: undefined;
  Export: undefined;
  ScanCheck: undefined;
  Paywall: { feature: ProFeature } | undefined;
  ScreenCalibration: undefined;
  PrinterCalibration: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackRoutes {}
  }
}
