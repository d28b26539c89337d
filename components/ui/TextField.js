import { useState } from "react";
import { View } from "react-native";

import { LENGTH_COUNTER_RATIO } from "../../constants/limits";
import { useFontScale } from "../../context/fontScale";
import { createThemedStyles } from "../../context/theme";
import { radius, spacing, typography } from "../../design";
import { formatExcessLength } from "../../domain/fieldSchemas";
import { countCodePoints } from "../../domain/text";
import { Text } from "./Text";
import { TextInput } from "./TextInput";

const LABEL_TOP = 10;

/** Only a multiline input wraps. These props make one submit on Return and take no line break. */
function getWrappingProps({
  submitBehavior = "blurAndSubmit",
  returnKeyType = "done",
  onChangeText,
}) {
  return {
    multiline: true,
    returnKeyType,
    submitBehavior,
    onChangeText: (text) => onChangeText(text.replace(/\s*\n/g, " ")),
  };
}

/**
 * A labelled input with its error. With a `lengthLimit` it shows a counter, never cuts the text,
 * and wraps even a single line, so that a long title stays whole.
 */
export function TextField({ label, value, error, lengthLimit, onBlur, style, ...inputProps }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const length = lengthLimit ? countCodePoints(value.trim()) : 0;
  const hasCounter = Boolean(lengthLimit) && length >= lengthLimit * LENGTH_COUNTER_RATIO;
  const message = length > lengthLimit ? formatExcessLength(length - lengthLimit) : error;
  // The input fills the box under the label, so that a tap anywhere in the box focuses it.
  const paddingTop = LABEL_TOP + typography.caption.lineHeight * fontScale;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <View style={[styles.box, isFocused && styles.focusedBox, message && styles.invalidBox]}>
        <TextInput
          {...inputProps}
          {...(lengthLimit && !inputProps.multiline && getWrappingProps(inputProps))}
          label={label}
          onBlur={handleBlur}
          onFocus={() => setIsFocused(true)}
          style={[
            styles.input,
            { paddingTop },
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
          value={value}
        />
        <View aria-hidden style={styles.label}>
          <Text color="textMuted" numberOfLines={1} variant="caption">
            {label}
          </Text>
        </View>
      </View>
      {(Boolean(message) || hasCounter) && (
        <View style={styles.footer}>
          <Text aria-live="polite" color="danger" style={styles.message} variant="label">
            {message}
          </Text>
          {hasCounter && (
            <Text color="textMuted" variant="caption">
              {length}/{lengthLimit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    overflow: "hidden",
  },
  focusedBox: { borderColor: colors.controlBorder },
  invalidBox: { borderColor: colors.danger },
  label: {
    backgroundColor: colors.card,
    left: spacing.lg,
    paddingTop: LABEL_TOP,
    pointerEvents: "none",
    position: "absolute",
    right: spacing.lg,
  },
  input: { maxHeight: 240, minHeight: 60, paddingBottom: 10, paddingHorizontal: spacing.lg },
  multilineInput: { minHeight: 108 },
  footer: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
}));
