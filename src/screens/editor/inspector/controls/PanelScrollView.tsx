import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type HostInstance, type LayoutChangeEvent } from 'react-native';
import { clamp } from '../../../../engine/geometry/box';
import { SPACING } from '../../../../theme/metrics';

/** Keeps a field's validation message in view, when there is room for both. */
const MESSAGE_CLEARANCE = 54;

/**
 * Keeps the focused field in view. The dock stays above the keyboard by getting shorter, which a
 * `KeyboardAwareScrollView` does not follow.
 */
export function PanelScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance | null>(null);
  const viewportRef = useRef({ y: 0, height: 0 });

  /** Ignores an input outside `visibleHeight`, because the user has scrolled away from it to another control. */
  function revealFocusedInput(visibleHeight?: number): void {
    if (!contentRef.current || viewportRef.current.height === 0) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      if (visibleHeight && (top + height < viewport.y || top > viewport.y + visibleHeight)) return;
      const y = clamp(viewport.y, top + height + MESSAGE_CLEARANCE - viewport.height, top - SPACING.tiny);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }

  function handleFocus(): void {
    focusedInputRef.current = TextInput.State.currentlyFocusedInput();
    revealFocusedInput();
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const previousHeight = viewportRef.current.height;
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedInput(previousHeight);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewportRef.current.y = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      onContentSizeChange={() => revealFocusedInput(viewportRef.current.height)}
    >
      <View
        ref={contentRef}
        onFocus={handleFocus}
        onBlur={() => (focusedInputRef.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
});
