import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { radius, spacing, typography } from "../../design";
import { formatExcessLength } from "../../domain/fieldSchemas";
import { countCodePoints } from "../../domain/text";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Text } from "./Text";
import { TextInput } from "./TextInput";

const COUNTER_THRESHOLD = 0.8;
const LABEL_TOP = 10;

/** A labelled input with its error. `lengthLimit` shows a counter; it never cuts the text. */
export function TextField({
  label,
  value,
  error,
  placeholder,
  lengthLimit,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { hasLargeText } = usePageLayout();
  const [isFocused, setIsFocused] = useState(false);
  const length = lengthLimit ? countCodePoints(value.trim()) : 0;
  const hasCounter = Boolean(lengthLimit) && length >= lengthLimit * COUNTER_THRESHOLD;
  const message = length > lengthLimit ? formatExcessLength(length - lengthLimit) : error;
  // A single line would cut a placeholder in large text, so it wraps below the box instead.
  const isPlaceholderBelow = hasLargeText && !inputProps.multiline;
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
          label={label}
          onBlur={handleBlur}
          onFocus={() => setIsFocused(true)}
          placeholder={isPlaceholderBelow ? undefined : placeholder}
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
      {isPlaceholderBelow && placeholder && !value && !message ? (
        <Text color="textMuted" style={styles.hint} variant="caption">
          {placeholder}
        </Text>
      ) : null}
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
  input: { minHeight: 60, paddingBottom: 10, paddingHorizontal: spacing.lg },
  multilineInput: { maxHeight: 240, minHeight: 108 },
  hint: { paddingHorizontal: spacing.xs },
  footer: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
}));
