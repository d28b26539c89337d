import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { DraftInput } from "./DraftInput";

/** The draft as a whole screen, with the keyboard up. */
export function DraftEditor({ composer }) {
  const { pagePadding } = usePageLayout();
  return (
    <DraftInput
      autoFocus
      composer={composer}
      style={[styles.input, { paddingHorizontal: pagePadding }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, fontSize: 20, lineHeight: 29, paddingTop: spacing.md },
});
