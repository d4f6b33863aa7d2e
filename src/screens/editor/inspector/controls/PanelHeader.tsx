import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FontScaleLimit } from '../../../../components/AppText';
import { Row } from '../../../../components/Stack';
import { SPACING } from '../../../../theme/metrics';

/** The row that stays above a `PanelScrollView`. */
export function PanelHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="tiny" style={styles.header}>
      <FontScaleLimit area="bar">{children}</FontScaleLimit>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-start',
    paddingLeft: SPACING.screen,
    // The disc of an icon button is inset from its touch target.
    paddingRight: SPACING.screen - SPACING.tiny,
    paddingBottom: SPACING.tiny,
  },
});
