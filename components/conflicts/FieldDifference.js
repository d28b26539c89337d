import { sumBy } from "es-toolkit/math/sumBy";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "../../context/theme";
import { Text, TextButton } from "../ui";

const COLLAPSED_LINE_COUNT = 10;
const COLLAPSED_TEXT_LENGTH = 600;

export function FieldDifference({ difference: { label, lines }, tone }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const changedStyle = { backgroundColor: useColors()[`${tone}Soft`] };
  const isLong =
    lines.length > COLLAPSED_LINE_COUNT ||
    sumBy(lines, (line) => line.text.length) > COLLAPSED_TEXT_LENGTH;

  return (
    <View style={styles.field}>
      <Text color="textMuted" variant="caption">
        {label}
      </Text>
      <Text
        color="textMuted"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        selectable
      >
        {lines.length === 0 && "None"}
        {lines.map(({ text, isChanged }, index) => (
          <Text
            color={isChanged ? "text" : "textMuted"}
            key={index}
            style={isChanged && changedStyle}
          >
            {index < lines.length - 1 ? `${text}\n` : text}
          </Text>
        ))}
      </Text>
      {isLong && (
        <TextButton
          label={isExpanded ? "Show less" : "Show all"}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 2 } });
