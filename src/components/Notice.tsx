import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getAccentTint, type Accent } from '../theme/colors';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { AppText, useFontScale } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

export const TONES = {
  info: { accent: 'selection', icon: 'information-circle' },
  success: { accent: 'selection', icon: 'checkmark-circle' },
  warning: { accent: 'warning', icon: 'warning' },
  error: { accent: 'error', icon: 'alert-circle' },
} as const satisfies Record<string, { accent: Accent; icon: IconName }>;

export type Tone = keyof typeof TONES;

export interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  action?: { title: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** Of the icon and message at the default font size. An action that would leave less moves to its own line. */
const MIN_CONTENT_WIDTH = 150;
const MAX_ACTION_WIDTH = 156;

/** An inline message that stays until its cause is gone. */
export function Notice({ tone, title, message, action, style }: NoticeProps): ReactElement {
  const { accent, icon } = TONES[tone];
  const minContentWidth = MIN_CONTENT_WIDTH * useFontScale('caption');
  const maxActionWidth = MAX_ACTION_WIDTH * useFontScale('button');
  return (
    <Row gap="small" aria-live="polite" style={[styles.notice, { backgroundColor: getAccentTint(accent) }, style]}>
      <Row gap="small" style={[styles.content, { flexBasis: minContentWidth }]}>
        <Icon name={icon} color={accent} />
        <Column gap="none" style={styles.message}>
          {title ? (
            <AppText variant="button" numberOfLines={2}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption">{message}</AppText>
        </Column>
      </Row>
      {action && (
        <Button variant="inverse" isCompact {...action} style={[styles.action, { maxWidth: maxActionWidth }]} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET_SIZE,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.input,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  message: { flex: 1, paddingVertical: SPACING.tiny },
  action: { marginLeft: 'auto' },
});
