import { StyleSheet, View } from "react-native";

import { confirmDiscard } from "../../context/dialog";
import { spacing } from "../../design";
import { MAX_TITLE_LENGTHS } from "../../domain/captures/conversion";
import { useConversionForm } from "../../hooks/captures/useConversionForm";
import { FormSheet, FormTextField, Text, TextButton } from "../ui";
import { CaptureCard } from "./CaptureCard";
import { TargetFields } from "./TargetFields";
import { TargetTypePicker } from "./TargetTypePicker";

const SUBMIT_LABELS = { note: "Add note", task: "Add task", project: "Plant project" };
// The title field shows about this many characters, so a shorter text needs no preview above it.
const VISIBLE_TITLE_LENGTH = 50;

export function ConversionFormSheet({ queue, onConverted }) {
  const { capture, resumeProps, stepNumber, stepCount, skipCapture } = queue;
  const { form, targetType, duePhrase, selectTargetType } = useConversionForm({
    capture,
    resumeProps,
    onConverted,
  });
  const showsCapture = capture.kind !== "text" || capture.text?.length > VISIBLE_TITLE_LENGTH;

  async function confirmAndSkip() {
    if (!form.isDirty || (await confirmDiscard())) skipCapture();
  }

  const progress = stepCount > 1 && (
    <View style={styles.progress}>
      <Text aria-live="polite" color="textMuted" variant="label">
        {stepNumber} of {stepCount}
      </Text>
      <TextButton label="Skip" onPress={confirmAndSkip} />
    </View>
  );
  return (
    <FormSheet
      form={form}
      submitLabel={SUBMIT_LABELS[targetType]}
      title="Turn this into…"
      titleAccessory={progress}
    >
      {showsCapture && <CaptureCard capture={capture} />}
      <TargetTypePicker onChange={selectTargetType} value={targetType} />
      <FormTextField
        form={form}
        label="Title"
        lengthLimit={MAX_TITLE_LENGTHS[targetType]}
        name="title"
        onSubmitEditing={form.submitForm}
      />
      <TargetFields duePhrase={duePhrase} form={form} targetType={targetType} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
});
