import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LoadingState } from '../../components/EmptyState';
import { LabelView } from '../../components/LabelView';
import { Column, Row } from '../../components/Stack';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { RenderedLabel } from '../../hooks/useRenderedLabel';
import { selectDocument } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';

interface LabelStageProps {
  label: RenderedLabel | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Captions under the label. */
  children?: ReactNode;
}

const LABEL_HEIGHTS = { wide: 112, tall: 168, tablet: 220 };
const MIN_WIDE_ASPECT_RATIO = 1.3;

/** The open label, as large as fits between `leading` and `trailing`. */
export function LabelStage({ label, leading, trailing, children }: LabelStageProps): ReactElement {
  const styles = useStyles();
  const { die } = useAppSelector(selectDocument);
  const proportion = die.w / die.h >= MIN_WIDE_ASPECT_RATIO ? 'wide' : 'tall';
  const height = LABEL_HEIGHTS[useIsTablet() ? 'tablet' : proportion];
  const [size, handleLayout] = useLayoutSize({ w: 2 * height, h: height });
  return (
    <Column gap="small" style={styles.stage}>
      <Row gap="tiny">
        {leading}
        <View onLayout={handleLayout} style={[styles.label, { height }]}>
          {label ? <LabelView displayList={label.displayList} maxSize={size} /> : <LoadingState />}
        </View>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stage: {
    paddingHorizontal: SPACING.small,
    paddingVertical: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
