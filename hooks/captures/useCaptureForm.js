import { z } from "zod/v3";

import { BLANK_TEXT_MESSAGE } from "../../domain/captures/captureContent";
import { openableUrl, trimmedText } from "../../domain/fieldSchemas";
import { editCapture } from "../../storage/captures";
import { useRecordForm } from "../common/useRecordForm";

const captionFormSchema = z.object({ text: trimmedText });
const FORM_SCHEMAS = {
  text: z.object({ text: trimmedText.refine((value) => value !== "", BLANK_TEXT_MESSAGE) }),
  link: captionFormSchema.extend({
    url: openableUrl,
  }),
  image: captionFormSchema,
  audio: captionFormSchema,
};

export function useCaptureForm(capture) {
  return useRecordForm({
    schema: FORM_SCHEMAS[capture.kind],
    collection: "captures",
    record: capture,
    defaultValues: { text: capture.text ?? "", url: capture.url ?? "" },
    toFields: (values) => ({ text: values.text || null, url: values.url || capture.url }),
    editRecord: editCapture,
  });
}
