import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { QUESTION_TEXTS } from "../../domain/projectText";
import { W5H1_QUESTIONS } from "../../domain/recordSchemas";
import { useAnswersEditor } from "../../hooks/projects/projectForms";
import { Button, ButtonRow, Chip, Sheet, SheetDoneButton, TextField } from "../ui";

export function AnswersSheet({ project, initialQuestion }) {
  const { value: answers, changeValue, flushValue, saveError } = useAnswersEditor(project);
  const [question, setQuestion] = useState(initialQuestion);
  const nextQuestion = W5H1_QUESTIONS[W5H1_QUESTIONS.indexOf(question) + 1];

  const footer = (
    <ButtonRow>
      {nextQuestion && (
        <Button label="Next" onPress={() => setQuestion(nextQuestion)} variant="secondary" />
      )}
      <SheetDoneButton />
    </ButtonRow>
  );
  return (
    <Sheet footer={footer} isDirty={Boolean(saveError)} onBeforeDismiss={flushValue} title="Roots">
      <View style={styles.questions}>
        {W5H1_QUESTIONS.map((option) => (
          <Chip
            icon={answers[option].trim() ? Check : null}
            iconColor="growth"
            isSelected={option === question}
            key={option}
            label={QUESTION_TEXTS[option].label}
            onPress={() => setQuestion(option)}
          />
        ))}
      </View>
      <TextField
        autoFocus
        error={saveError}
        label={QUESTION_TEXTS[question].prompt}
        multiline
        onBlur={flushValue}
        onChangeText={(answer) => changeValue({ ...answers, [question]: answer })}
        value={answers[question]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  questions: { columnGap: 6, flexDirection: "row", flexWrap: "wrap" },
});
