import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ACCENTS } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** Marks a screen that Pro has unlocked. The product's name is the same in every language. */
export function ProBadge(): ReactElement {
  return (
    <Row gap="tiny" style={styles.badge}>
      <Icon name="star" size="tiny" color="onAccent" />
      <AppText variant="mono" color="onAccent">
        Pro
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADII.round,
    backgroundColor: ACCENTS.pro,
  },
});
