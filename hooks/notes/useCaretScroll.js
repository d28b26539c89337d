import { useCallback, useEffect, useRef } from "react";

const CARET_MARGIN = 56;

function measureView(view) {
  return new Promise((resolve) => {
    view.measureInWindow((_x, top, _width, height) => resolve({ top, height }));
  });
}

/** Returns how far to scroll so that `caretY` is within `frame`, clear of its edges. */
function getScrollDistance(caretY, frame) {
  const margin = Math.min(CARET_MARGIN, frame.height / 2);
  const distanceBelow = caretY - (frame.top + frame.height - margin);
  return distanceBelow > 0 ? distanceBelow : Math.min(caretY - (frame.top + margin), 0);
}

/** Keeps the caret of the active block inside the list's frame, which the keyboard shrinks. */
export function useCaretScroll(store) {
  const frameRef = useRef(null);
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  const revealCaret = useCallback(async () => {
    const { blocks, activeBlockId, selection } = store.getState();
    const block = blocks.find(({ id }) => id === activeBlockId);
    if (!block || !frameRef.current) return;
    if (!inputRef.current) {
      // A long paste can move the active block beyond the rendered part of the list.
      listRef.current.scrollToIndex({
        index: blocks.indexOf(block),
        viewPosition: 0.5,
        animated: false,
      });
      return;
    }

    const [frame, input] = await Promise.all([frameRef.current, inputRef.current].map(measureView));
    // An input does not report its caret's position, so it is estimated from the offset.
    const caretY = input.top + (input.height * selection.end) / Math.max(block.text.length, 1);
    const distance = getScrollDistance(caretY, frame);
    if (distance === 0) return;
    listRef.current?.scrollToOffset({
      offset: Math.max(scrollOffsetRef.current + distance, 0),
      animated: false,
    });
  }, [store]);

  useEffect(() => {
    let frameId;
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.selection === previousState.selection) return;
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(revealCaret);
    });
    return () => {
      cancelAnimationFrame(frameId);
      unsubscribe();
    };
  }, [revealCaret, store]);

  function trackScroll(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  /** The list renders more blocks as it nears its end, so this repeats until the block is there. */
  function scrollTowardBlock({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    requestAnimationFrame(revealCaret);
  }

  return { frameRef, listRef, inputRef, revealCaret, trackScroll, scrollTowardBlock };
}
