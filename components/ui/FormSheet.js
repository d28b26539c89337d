import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useFormState } from "react-hook-form";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

/** Each submit resets the errors, so reading them here keeps the whole form from rendering again. */
function SaveErrorBanner({ control }) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner icon={CircleAlert} message={message} tone="danger" /> : null;
}

/** A `Sheet` for a form from `useSaveForm`, with its submit button and its save error. */
export function FormSheet({ form, submitLabel, submitIcon, submitVariant, ...sheetProps }) {
  // `useForm` renders its caller again before the first paint, so the sheet mounts in that render.
  if (!form.formState.isReady) return null;

  const footer = (
    <>
      <SaveErrorBanner control={form.control} />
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
