import { Platform, type ViewProps } from 'react-native';

/** iOS has no trait for `role="tab"`. VoiceOver reads the native children of a `tabbar` as tabs. */
export const TAB_LIST_PROPS: ViewProps = {
  collapsable: false,
  ...(Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' }),
};
