import { delay } from "es-toolkit/promise/delay";
import { useEffectEvent, useLayoutEffect, useMemo, useRef } from "react";
import { useWatch } from "react-hook-form";

import { DOUBLE_TAP_TIMEOUT_MS } from "../../constants/timing";
import { useClock } from "../../context/clock";
import { useServices } from "../../context/services";
import {
  conversionSchema,
  findCaptureDue,
  suggestConversion,
  suggestTitle,
} from "../../domain/captures/conversion";
import { convertCapture } from "../../storage/captureConversion";
import { useFormMutation } from "../common/useFormMutation";
import { useSaveForm } from "../common/useSaveForm";

/** The Sort Wizard's form. It starts over whenever `capture` is another one. */
export function useConversionForm({ capture, resumeProps, onConverted }) {
  const clock = useClock();
  const { haptics } = useServices();
  const defaultValues = useMemo(() => suggestConversion(capture, clock), [capture, clock]);
  const due = useMemo(() => findCaptureDue(capture, clock.timeZone), [capture, clock]);
  const runConvert = useFormMutation(convertCapture, { undoMessage: "Capture sorted" });

  const form = useSaveForm({
    schema: conversionSchema,
    defaultValues,
    draftSheet: { name: "conversion", props: resumeProps },
    async onSave(values) {
      await runConvert({ id: capture.id, values, timeZone: clock.timeZone });
      haptics.playSuccess();
      onConverted?.();
      // The form ignores taps until this resolves, so a double tap cannot sort the next capture too.
      await delay(DOUBLE_TAP_TIMEOUT_MS);
    },
  });
  const [targetType, dueDate] = useWatch({
    control: form.control,
    name: ["targetType", "dueDate"],
  });

  const resetForm = useEffectEvent(() => form.reset(defaultValues));
  const filledIdRef = useRef(capture.id);
  useLayoutEffect(() => {
    if (filledIdRef.current !== capture.id) resetForm();
    filledIdRef.current = capture.id;
  }, [capture.id]);

  function selectTargetType(nextType) {
    const isTitleSuggested = form.getValues("title") === suggestTitle(capture, targetType, clock);
    if (isTitleSuggested) form.setValue("title", suggestTitle(capture, nextType, clock));
    form.setValue("targetType", nextType);
    form.clearErrors();
    haptics.playSelection();
  }

  return {
    form,
    targetType,
    /** The words that the due date was read from, for as long as that date is selected. */
    duePhrase: due?.dueDate === dueDate ? due.matchedText : null,
    selectTargetType,
  };
}
