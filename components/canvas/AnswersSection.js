import { StyleSheet, View } from "react-native";

import { layout, spacing } from "../../design";
import { QUESTION_TEXTS } from "../../domain/projectText";
import { W5H1_QUESTIONS } from "../../domain/recordSchemas";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { ListGroup, Text, Touchable } from "../ui";

function AnswerRow({ question, answer, onEdit }) {
  const { label, prompt } = QUESTION_TEXTS[question];
  const shownText = answer || (onEdit ? prompt : "Not answered");
  const { hasLargeText } = usePageLayout();
  const rowStyle = hasLargeText ? styles.stackedRow : styles.row;
  const content = (
    <>
      <Text color={answer ? "growth" : "textMuted"} style={styles.question} variant="label">
        {label}
      </Text>
      <Text color={answer ? "text" : "textMuted"} style={!hasLargeText && styles.answer}>
        {shownText}
      </Text>
    </>
  );
  if (!onEdit) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable label={`${label}: ${shownText}`} onPress={() => onEdit(question)} style={rowStyle}>
      {content}
    </Touchable>
  );
}

/** The six 5W1H answers. Without `onEdit` they are read-only. */
export function AnswersSection({ answers, onEdit }) {
  return (
    <ListGroup>
      {W5H1_QUESTIONS.map((question) => (
        <AnswerRow
          answer={answers[question].trim()}
          key={question}
          onEdit={onEdit}
          question={question}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "baseline",
    flexDirection: "row",
    gap: spacing.md,
    minHeight: layout.touchTarget,
    paddingVertical: 14,
  },
  stackedRow: { paddingVertical: 14 },
  question: { minWidth: 44 },
  answer: { flex: 1 },
});
