import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { SAVE_FAILED_MESSAGE } from "../../constants/messages";
import { AUTOSAVE_DEBOUNCE_MS } from "../../constants/timing";
import { useAppStateChange } from "./useAppStateChange";

/**
 * Saves an editor's value shortly after each change, on going to background and on unmount.
 * `onSave({value, loadedValue})` also gets the value that was last loaded or saved, which the
 * repository needs to detect a concurrent edit (docs/sync.md, A7).
 */
export function useAutosave({ initialValue, onSave }) {
  const [value, setValue] = useState(initialValue);
  const [saveError, setSaveError] = useState(null);
  const valueRef = useRef(initialValue);
  const loadedValueRef = useRef(initialValue);
  const lastSaveRef = useRef(null);
  const timeoutIdRef = useRef(null);

  async function saveLatestValue() {
    const edit = { value: valueRef.current, loadedValue: loadedValueRef.current };
    try {
      if (!isEqual(edit.value, edit.loadedValue)) await onSave(edit);
      loadedValueRef.current = edit.value;
      setSaveError(null);
      return true;
    } catch (error) {
      setSaveError(error.userMessage ?? SAVE_FAILED_MESSAGE);
      return false;
    }
  }

  /** Saves now, after any running save, and resolves to whether the value is stored. */
  function flushValue() {
    clearTimeout(timeoutIdRef.current);
    lastSaveRef.current = Promise.resolve(lastSaveRef.current).then(saveLatestValue);
    return lastSaveRef.current;
  }

  function changeValue(nextValue) {
    valueRef.current = nextValue;
    setValue(nextValue);
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(flushValue, AUTOSAVE_DEBOUNCE_MS);
  }

  const flushOnUnmount = useEffectEvent(flushValue);
  useEffect(() => () => flushOnUnmount(), []);
  useAppStateChange({ onBackground: flushValue });

  return { value, changeValue, flushValue, saveError };
}
