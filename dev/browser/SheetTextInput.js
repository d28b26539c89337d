import { TextInput } from "react-native";

/** react-native-web ignores `submitBehavior`, so Enter would add a line to a multiline input. */
export function SheetTextInput({ submitBehavior, ...inputProps }) {
  function submitOnEnter(event) {
    if (event.key !== "Enter" || event.nativeEvent.isComposing) return;
    event.preventDefault();
    inputProps.onSubmitEditing?.(event);
    if (submitBehavior === "blurAndSubmit") event.target.blur();
  }

  return <TextInput onKeyPress={submitBehavior && submitOnEnter} {...inputProps} />;
}
