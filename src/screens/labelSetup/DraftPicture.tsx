import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useContentWidth } from '../../components/Screen';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
import { DimensionDrawing } from './DimensionDrawing';
import type { LabelDraft } from './useLabelDraft';

const WINDOW_HEIGHT_FRACTION = 0.2;
const MIN_HEIGHT = 150;

/** The label as it would be with the changes. */
export function DraftPicture({ draft: { document, label } }: { draft: LabelDraft }): ReactElement {
  const styles = useStyles();
  const size = {
    w: useContentWidth() - 2 * SPACING.gap,
    h: Math.max(MIN_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION),
  };
  return (
    <View style={styles.stage}>
      <DimensionDrawing die={document.die} unit={document.unit} size={size} items={label?.displayList.items} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stage: { padding: SPACING.gap, borderRadius: RADII.card, backgroundColor: colors.canvasBackground },
}));
