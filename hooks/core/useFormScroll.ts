import { useCallback, useRef, type RefObject } from 'react';
import { TextInput, type HostInstance, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { size } from '@/styles/tokens';

// Room for a field's label above it and its error below.
const MARGIN = size.textArea;

export interface FormScroll {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  scrollProps: ScrollViewProps;
  reveal: (target: HostInstance, margin?: number) => void;
  revealFocused: () => void;
}

/** Keeps the field being edited in sight when the keyboard shrinks the form. */
export function useFormScroll(): FormScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback((target: HostInstance, margin: number = MARGIN) => {
    if (!contentRef.current) return;
    target.measureLayout(contentRef.current, (_x, y, _width, targetHeight) => {
      const { top, height } = viewport.current;
      const room = Math.min(margin, Math.max(0, (height - targetHeight) / 2));
      const nearest = Math.max(y + targetHeight + room - height, Math.min(top, y - room), 0);
      if (nearest !== top) scrollRef.current?.scrollTo({ y: nearest, animated: false });
    });
  }, []);

  const revealFocused = useCallback(() => {
    // A browser keeps its own focus in sight, and its TextInput has no such state.
    const focused = TextInput.State.currentlyFocusedInput?.();
    if (focused) reveal(focused, size.tap);
  }, [reveal]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
      revealFocused();
    },
  };

  return { scrollRef, contentRef, scrollProps, reveal, revealFocused };
}
