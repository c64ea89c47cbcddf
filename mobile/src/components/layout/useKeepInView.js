import { createContext, useState } from 'react';

// Room under the field for its message or first result.
const CLEARANCE = 72;

/** Gives `keepInView(view)`, which returns a function that lets go. */
export const KeepInViewContext = createContext();

const createKeeper = () => {
  const scroller = { current: null };
  const content = { current: null };
  let kept;
  let offset = 0;
  let height = 0;

  const reveal = () =>
    kept?.measureLayout(content.current, (x, y, width, keptHeight) => {
      const needed = Math.min(y, y + keptHeight + CLEARANCE - height);
      if (needed > offset) scroller.current?.scrollTo({ y: needed, animated: false });
    });

  return {
    keepInView: (view) => {
      kept = view;
      reveal();
      return () => {
        kept = undefined;
      };
    },
    contentRef: content,
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 50,
      onScroll: ({ nativeEvent }) => {
        offset = nativeEvent.contentOffset.y;
      },
      // The keyboard shortens the scroller, which does not move its content by itself.
      onLayout: ({ nativeEvent }) => {
        height = nativeEvent.layout.height;
        reveal();
      },
    },
  };
};

export const useKeepInView = () => useState(createKeeper)[0];
