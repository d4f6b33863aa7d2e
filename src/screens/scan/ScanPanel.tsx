import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, FontScaleLimit } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useBottomClearance } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { ACCENTS, getAccentTint, type Accent } from '../../theme/colors';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';

interface ScanPanelProps {
  icon: IconName;
  /** The colour of a result. */
  accent?: Accent;
  title: string;
  message: string;
  /** Buttons, which stay in view while the rest scrolls. */
  actions?: ReactNode;
  /** `CodeValue`s. */
  children: ReactNode;
}

/** The panel over the bottom of the camera picture. */
export function ScanPanel({ icon, accent, title, message, actions, children }: ScanPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="medium" style={[styles.panel, { paddingBottom: useBottomClearance() }]}>
      <ScrollView alwaysBounceVertical={false} style={styles.scrollView} contentContainerStyle={styles.content}>
        <FontScaleLimit area="panel">
          <Row gap="medium">
            <View style={[styles.disc, accent && { backgroundColor: ACCENTS[accent] }]}>
              <Icon name={icon} size="large" color={accent ? 'onAccent' : 'selection'} />
            </View>
            <Column grow gap="none">
              <AppText role="heading" variant="title" color={accent}>
                {title}
              </AppText>
              <AppText variant="caption" color="textSecondary" aria-live="polite">
                {message}
              </AppText>
            </Column>
          </Row>
          <RowGroup>{children}</RowGroup>
        </FontScaleLimit>
      </ScrollView>
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    paddingTop: SPACING.screen,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.screen },
  disc: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: getAccentTint('selection'),
  },
  actions: { paddingHorizontal: SPACING.screen },
}));
