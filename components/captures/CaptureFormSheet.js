import { CAPTURE_KIND_LABELS } from "../../domain/captures/captureText";
import { useCaptureForm } from "../../hooks/captures/useCaptureForm";
import { FormSheet, FormTextField, FormUrlField } from "../ui";

export function CaptureFormSheet({ capture }) {
  const form = useCaptureForm(capture);
  return (
    <FormSheet
      form={form}
      submitLabel="Save"
      title={`Edit ${CAPTURE_KIND_LABELS[capture.kind].toLowerCase()}`}
    >
      {capture.kind === "link" && <FormUrlField form={form} label="Link" nextFieldName="text" />}
      <FormTextField
        autoFocus
        form={form}
        label={capture.kind === "text" ? "Text" : "Caption"}
        multiline
        name="text"
        placeholder="What's worth remembering?"
      />
    </FormSheet>
  );
}
