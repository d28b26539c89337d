import { TextInput, URL_INPUT_PROPS } from "../ui";

const LINK_MODE_PROPS = { ...URL_INPUT_PROPS, label: "Link", placeholder: "Paste or type a link…" };
const TEXT_MODE_PROPS = { label: "Thought", placeholder: "Capture a thought…" };

/** The input for the draft of `composer`, which is the result of `useCaptureComposer`. */
export function DraftInput({ composer, ...inputProps }) {
  return (
    <TextInput
      {...(composer.isLink ? LINK_MODE_PROPS : TEXT_MODE_PROPS)}
      {...inputProps}
      multiline
      onChangeText={composer.changeText}
      value={composer.text}
    />
  );
}
