import { useRef } from "react";

// Room for the error or the counter under a field.
const INPUT_MARGIN = 28;

/**
 * Keeps the focused input of a sheet above its footer, which covers the last `footerHeight` of the
 * scroll view. The bottom sheet shrinks that view for the keyboard, but does not scroll it.
 */
export function useInputScroll(footerHeight) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const inputRef = useRef(null);
  const viewportHeightRef = useRef(0);

  function revealInput() {
    if (viewportHeightRef.current === 0) return;
    inputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + INPUT_MARGIN + footerHeight - viewportHeightRef.current;
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return {
    scrollRef,
    contentRef,
    revealInput,
    trackViewport(event) {
      viewportHeightRef.current = event.nativeEvent.layout.height;
      revealInput();
    },
    trackFocus(event) {
      inputRef.current = event.currentTarget;
      revealInput();
    },
    trackBlur(event) {
      if (inputRef.current === event.currentTarget) inputRef.current = null;
    },
  };
}
