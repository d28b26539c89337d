import { StyleSheet, useWindowDimensions } from "react-native";

import { spacing } from "../../design";
import { W5H1_QUESTIONS } from "../../domain/recordSchemas";
import { ProjectTree } from "../tree";
import { ScreenScrollView, Text } from "../ui";

const TAGLINE_WIDTH = 290;
const ILLUSTRATION_PROJECT = {
  id: "heartwood",
  growthScore: 650,
  stage: "tree",
  answeredQuestions: W5H1_QUESTIONS,
  branches: [7, 7, 5, 5, 5].map((doneTaskCount, index) => ({
    id: index,
    doneTaskCount,
    openTaskCount: 0,
  })),
};

export function SignInHero() {
  const { width, height, fontScale } = useWindowDimensions();
  const treeSize = Math.min(width, (height * 0.46) / fontScale);
  return (
    <ScreenScrollView contentContainerStyle={styles.hero}>
      <ProjectTree height={treeSize} project={ILLUSTRATION_PROJECT} width={treeSize} />
      <Text role="heading" variant="wordmark">
        Heartwood
      </Text>
      <Text
        align="center"
        color="textSecondary"
        style={[styles.tagline, { maxWidth: TAGLINE_WIDTH * fontScale }]}
      >
        Ideas, projects, habits and your day, growing in one place.
      </Text>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.sm, justifyContent: "center" },
  tagline: { fontSize: 16, lineHeight: 24 },
});
