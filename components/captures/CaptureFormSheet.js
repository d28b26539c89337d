import { CAPTURE_KIND_LABELS } from "../../domain/captures/captureText";
import { useCaptureForm } from "../../hooks/captures/useCaptureForm";
import { FormSheet, FormTextField } from "../ui";
import { URL_INPUT_PROPS } from "./DraftInput";

export function CaptureFormSheet({ capture }) {
  const form = useCaptureForm(capture);
  return (
    <FormSheet
      form={form}
      submitLabel="Save"
      title={`Edit ${CAPTURE_KIND_LABELS[capture.kind].toLowerCase()}`}
    >
      {capture.kind === "link" && (
        <FormTextField
          {...URL_INPUT_PROPS}
          form={form}
          label="Link"
          name="url"
          onSubmitEditing={() => form.setFocus("text")}
          returnKeyType="next"
          submitBehavior="submit"
        />
      )}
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
