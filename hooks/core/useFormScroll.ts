import { useCallback, useRef, type RefObject } from 'react';
import { TextInput, type HostInstance, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { size } from '@/styles/tokens';

export interface FormScroll {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  scrollProps: ScrollViewProps;
  /** Scrolls the least that shows `target` with `margin` above and below. */
  reveal: (target: HostInstance, margin: number) => void;
  /** For a field of this form that has just taken the focus. */
  followFocus: () => void;
}

/** Nothing in a browser, which keeps its own focus in sight. */
function focusedInput(): HostInstance | undefined {
  return TextInput.State.currentlyFocusedInput?.();
}

/** Keeps the field being edited in sight when the keyboard shrinks the form. */
export function useFormScroll(): FormScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const followed = useRef<HostInstance>(undefined);

  const reveal = useCallback((target: HostInstance, margin: number) => {
    if (!contentRef.current) return;
    target.measureLayout(contentRef.current, (_x, y, _width, targetHeight) => {
      const { top, height } = viewport.current;
      const room = Math.min(margin, Math.max(0, (height - targetHeight) / 2));
      const nearest = Math.max(y + targetHeight + room - height, Math.min(top, y - room), 0);
      if (nearest !== top) scrollRef.current?.scrollTo({ y: nearest, animated: false });
    });
  }, []);

  const followFocus = useCallback(() => {
    followed.current = focusedInput();
    if (followed.current) reveal(followed.current, size.tap);
  }, [reveal]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
      // The keyboard may have come up for a search box in a sheet, which is no reason to move the form.
      if (followed.current === focusedInput()) followFocus();
    },
  };

  return { scrollRef, contentRef, scrollProps, reveal, followFocus };
}
