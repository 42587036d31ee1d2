import { useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../theme';

export type Reveal = (view: View) => void;

/** Scrolls a page down just far enough to show all of a view, but never past the view's top. */
export function useReveal() {
  const ref = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const still = useReducedMotion();

  const reveal: Reveal = (view) =>
    ref.current?.getNativeScrollRef()?.measureInWindow((_x, pageTop, _width, pageHeight) =>
      view.measureInWindow((_x, top, _width, height) => {
        const hidden = top + height + space.md - (pageTop + pageHeight);
        const by = Math.min(hidden, top - pageTop);
        if (by > 0) ref.current?.scrollTo({ y: scrolled.current + by, animated: !still });
      }),
    );

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    scrolled.current = nativeEvent.contentOffset.y;
  };

  return { reveal, pageProps: { ref, onScroll, scrollEventThrottle: 16 } };
}
