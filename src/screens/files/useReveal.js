import { useRef } from 'react';
import { TOUCH } from '../../constants/themes.js';

/** Keeps a tree's `chosenRow` in view as the branches above it arrive, until it is told to `stay`. */
export function useReveal() {
  const [ref, chosenRow] = [useRef(), useRef()];
  const view = useRef({ height: Infinity, stays: false });

  function reveal() {
    if (view.current.stays) return;
    chosenRow.current?.measureLayout(ref.current.getInnerViewRef(), (left, top) =>
      ref.current?.scrollTo({ y: Math.max(0, top + 2 * TOUCH - view.current.height), animated: false }),
    );
  }

  function onLayout({ nativeEvent }) {
    view.current.height = nativeEvent.layout.height;
    reveal();
  }

  return {
    chosenRow,
    scrolling: { ref, onLayout, onContentSizeChange: reveal },
    stay: () => void (view.current.stays = true),
  };
}
