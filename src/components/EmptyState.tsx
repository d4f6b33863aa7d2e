import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getAccentTint, type Accent } from '../theme/colors';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface EmptyStateProps {
  picture: IconName | ReactElement;
  /** The colour of an icon `picture`. */
  accent?: Accent;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ picture, accent = 'selection', title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.container}>
      {typeof picture === 'string' ? (
        <View style={styles.ring}>
          <View style={[styles.disc, { backgroundColor: getAccentTint(accent) }]}>
            <Icon name={picture} size="huge" color={accent} />
          </View>
        </View>
      ) : (
        picture
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </Column>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={useStyles().container}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.selection} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.medium },
  ring: {
    marginBottom: SPACING.small,
    padding: SPACING.gap,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTHS.selected,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  disc: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  message: { maxWidth: 340 },
  actions: { width: '100%', maxWidth: 280, marginTop: SPACING.medium },
}));
