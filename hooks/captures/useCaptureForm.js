import * as z from "zod";

import { BLANK_TEXT_MESSAGE, INVALID_LINK_MESSAGE } from "../../domain/captures/captureContent";
import { text } from "../../domain/fieldSchemas";
import { normalizeUrl } from "../../domain/urls";
import { editCapture } from "../../storage/captures";
import { useRecordForm } from "../common/useRecordForm";

const captionFormSchema = z.object({ text: text.trim() });
const FORM_SCHEMAS = {
  text: z.object({ text: text.trim().min(1, BLANK_TEXT_MESSAGE) }),
  link: captionFormSchema.extend({
    url: z.string().refine(normalizeUrl, INVALID_LINK_MESSAGE).transform(normalizeUrl),
  }),
  image: captionFormSchema,
  audio: captionFormSchema,
};

export function useCaptureForm(capture) {
  return useRecordForm({
    schema: FORM_SCHEMAS[capture.kind],
    recordId: capture.id,
    defaultValues: { text: capture.text ?? "", url: capture.url ?? "" },
    toFields: (values) => ({ text: values.text || null, url: values.url || capture.url }),
    editRecord: editCapture,
  });
}
