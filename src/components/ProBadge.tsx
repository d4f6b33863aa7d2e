import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ACCENTS } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** Marks a screen that Pro has unlocked. */
export function ProBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="tiny" style={styles.badge}>
      <Icon name="star" size="tiny" color="onAccent" />
      <AppText variant="mono" color="onAccent">
        {t('common.pro')}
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
