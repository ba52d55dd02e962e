import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { space } from '../theme/metrics';
import { useReducedMotion } from './useReducedMotion';

export interface KeptInView {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the one child of the scroll view. */
  contentRef: RefObject<View | null>;
  /** Scrolls no further than it must, and not at all if the view can already be seen. */
  reveal: (view: View) => void;
}

/** Starts at the top whenever `contentId` changes. */
export function useKeptInView(contentId: string): KeptInView {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const seen = useRef({ top: 0, height: 0, moved: false });
  const wanted = useRef<View>(null);

  useLayoutEffect(() => {
    wanted.current = null;
    if (seen.current.moved) scrollRef.current?.scrollTo({ y: 0, animated: false });
    Object.assign(seen.current, { top: 0, moved: false });
  }, [contentId]);

  const reveal = useCallback((view: View): void => {
    wanted.current = view;
    if (!contentRef.current || seen.current.height === 0) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const showingBottom = top + height + space.md - seen.current.height;
      // A step taller than the window is shown from its first line.
      const y = Math.min(top, Math.max(seen.current.top, showingBottom));
      if (y === seen.current.top) return;
      seen.current.moved = true;
      scrollRef.current?.scrollTo({ y, animated: !useReducedMotion.getState() });
    });
  }, []);

  const scrollProps = useMemo(
    (): KeptInView['scrollProps'] => ({
      ref: scrollRef,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) =>
        void Object.assign(seen.current, { top: nativeEvent.contentOffset.y, moved: true }),
      onLayout: ({ nativeEvent }) => {
        seen.current.height = nativeEvent.layout.height;
        if (wanted.current) reveal(wanted.current);
      },
    }),
    [reveal],
  );

  return { scrollProps, contentRef, reveal };
}
