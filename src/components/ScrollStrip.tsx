import { Children, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';

interface ScrollStripProps {
  /** The child to scroll into view when the strip first appears. */
  initialIndex?: number;
  /** The width of each margin, in points. */
  margin?: number;
  children: ReactNode;
}

/** A horizontal list of chips or tiles that scrolls under the screen margins. */
export function ScrollStrip({ initialIndex = 0, margin = SPACING.screen, children }: ScrollStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isPositionedRef = useRef(false);

  function scrollToInitialChild({ nativeEvent }: LayoutChangeEvent): void {
    if (isPositionedRef.current) return;
    isPositionedRef.current = true;
    const x = Math.max(0, nativeEvent.layout.x - margin - TOUCH_TARGET_SIZE);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -margin }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
    >
      {Children.map(children, (child, index) =>
        child ? (
          <View style={styles.cell} onLayout={index === initialIndex ? scrollToInitialChild : undefined}>
            {child}
          </View>
        ) : null,
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.small },
  cell: { flexDirection: 'row' },
});
