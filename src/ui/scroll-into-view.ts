import { createContext, useMemo, useRef, type RefObject } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';

/** Leaves room for the field or label that sits above the revealed view. */
const REVEAL_MARGIN = 96;

interface ScrollIntoView {
  revealView: (view: HostInstance) => void;
  setFocusedInput: (input: HostInstance | null) => void;
}

/** Lets a field scroll itself into view inside a `FormScreen` or `Sheet`. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

interface ScrollContainer<ScrollInstance> {
  scrollViewRef: RefObject<ScrollInstance | null>;
  contentRef: RefObject<View | null>;
  scrollIntoView: ScrollIntoView;
  revealFocusedInput: () => void;
}

export function useScrollContainer<
  ScrollInstance extends ScrollView,
>(): ScrollContainer<ScrollInstance> {
  const scrollViewRef = useRef<ScrollInstance>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);

  return useMemo(() => {
    function revealView(view: HostInstance): void {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_left, top) => {
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) });
        });
      }
    }

    function setFocusedInput(input: HostInstance | null): void {
      focusedInputRef.current = input;
    }

    function revealFocusedInput(): void {
      if (focusedInputRef.current) {
        revealView(focusedInputRef.current);
      }
    }

    const scrollIntoView = { revealView, setFocusedInput };
    return { scrollViewRef, contentRef, scrollIntoView, revealFocusedInput };
  }, []);
}
