import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { HostInstance, ScrollView, ScrollViewProps, View } from 'react-native';

const MARGIN = 24;

type ScrollIntoView = (view: Pick<HostInstance, 'measureLayout'> | null) => void;

/** Lets a field ask its screen or sheet to show it. */
export const ScrollIntoViewContext = createContext<ScrollIntoView>(() => undefined);

interface ScrollContainer<Instance> {
  scrollViewRef: RefObject<Instance | null>;
  /** For the view that wraps all of the scroll view's content. */
  contentRef: RefObject<View | null>;
  scrollViewProps: Required<Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>>;
  scrollIntoView: ScrollIntoView;
}

export function useScrollContainer<Instance extends ScrollView>(): ScrollContainer<Instance> {
  const scrollViewRef = useRef<Instance>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const scrollIntoView = useCallback<ScrollIntoView>((view) => {
    if (!contentRef.current) {
      return;
    }
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = getRevealingOffset({ top, height }, viewportRef.current);
      if (offset !== viewportRef.current.top) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    });
  }, []);

  return {
    scrollViewRef,
    contentRef,
    scrollIntoView,
    scrollViewProps: {
      scrollEventThrottle: 100,
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      },
    },
  };
}

interface VerticalRange {
  top: number;
  height: number;
}

/** The scroll offset nearest to `viewport.top` that shows `target`, or its top when it does not fit. */
export function getRevealingOffset(target: VerticalRange, viewport: VerticalRange): number {
  const minOffset = target.top + target.height + MARGIN - viewport.height;
  const maxOffset = target.top - MARGIN;
  return Math.max(Math.min(Math.max(viewport.top, minOffset), maxOffset), 0);
}
