import CircleAlert from "lucide-react-native/icons/circle-alert";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

/** A `Sheet` for a form from `useSaveForm`, with its submit button and its save error. */
export function FormSheet({ form, submitLabel, submitIcon, submitVariant, ...sheetProps }) {
  // `useForm` renders its caller again before the first paint, so the sheet mounts in that render.
  if (!form.formState.isReady) return null;

  const footer = (
    <>
      {form.saveError ? <Banner icon={CircleAlert} message={form.saveError} tone="danger" /> : null}
      <Button
        icon={submitIcon}
        label={submitLabel}
        onPress={form.submitForm}
        variant={submitVariant}
      />
    </>
  );
  return <Sheet footer={footer} isDirty={form.isDirty} {...sheetProps} />;
}
