import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import type { SyncState } from '../../engine/document/schema';
import { ACCENTS, applyOpacity, type Palette } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';

type DocumentStatus = SyncState | 'unsaved';

const BADGES: Record<DocumentStatus, { icon: IconName; color: keyof Palette }> = {
  local: { icon: 'phone-portrait-outline', color: 'textSecondary' },
  synced: { icon: 'cloud-done', color: 'selection' },
  pending: { icon: 'sync', color: 'text' },
  conflict: { icon: 'warning', color: 'onAccent' },
  unsaved: { icon: 'alert-circle', color: 'onAccent' },
};

export function describeStatus(t: TFunction, status: DocumentStatus): string {
  return status === 'unsaved' ? t('library.unsaved.badge') : t(`sync.badges.${status}`);
}

/** An icon for a settled status, and a labelled pill for the others. */
export function StatusBadge({ status }: { status: DocumentStatus }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { icon, color } = BADGES[status];

  if (status === 'local' || status === 'synced') {
    return (
      <View role="img" aria-label={describeStatus(t, status)}>
        <Icon name={icon} size="small" color={color} />
      </View>
    );
  }
  return (
    <Row gap="tiny" style={[styles.pill, styles[status]]}>
      <Icon name={icon} size="tiny" color={color} />
      <AppText variant="monoSmall" color={color}>
        {describeStatus(t, status)}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pill: { minHeight: 20, paddingHorizontal: 6, borderRadius: RADII.round },
  pending: { backgroundColor: applyOpacity(colors.text, 0.14) },
  conflict: { backgroundColor: ACCENTS.warning },
  unsaved: { backgroundColor: ACCENTS.error },
}));
