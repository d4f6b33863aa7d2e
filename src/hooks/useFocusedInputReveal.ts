import { useCallback, useRef, type RefObject } from 'react';
import {
  TextInput,
  type HostInstance,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type ScrollView,
  type ScrollViewProps,
  type View,
  type ViewProps,
} from 'react-native';
import { clamp } from '../engine/geometry/box';
import { SPACING } from '../theme/metrics';

/** Keeps a field's validation message in view, when there is room for both. */
const MESSAGE_CLEARANCE = 54;

interface FocusedInputReveal {
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> & {
    ref: RefObject<ScrollView | null>;
  };
  /** For the scroll view's only child. */
  contentProps: Pick<ViewProps, 'onFocus' | 'onBlur'> & { ref: RefObject<View | null> };
}

/**
 * Keeps the focused field of a scroll view visible. A sheet or dock stays above the keyboard by getting shorter, which
 * a `KeyboardAwareScrollView` does not follow.
 */
export function useFocusedInputReveal(): FocusedInputReveal {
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

  // A sheet rebuilds its scroll worklet for each new handler.
  const handleScroll = useCallback(({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
    viewportRef.current.y = nativeEvent.contentOffset.y;
  }, []);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll: handleScroll,
      onLayout: handleLayout,
      onContentSizeChange: () => revealFocusedInput(viewportRef.current.height),
    },
    contentProps: { ref: contentRef, onFocus: handleFocus, onBlur: () => (focusedInputRef.current = null) },
  };
}
