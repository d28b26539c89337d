import { StyleSheet, View } from "react-native";

import { useSessionManager, useSessionState } from "../../context/session";
import { showErrorToast } from "../../context/toast";
import { spacing } from "../../design";
import { SegmentedControl, Text } from "../ui";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function AppearanceSection() {
  const { appearance } = useSessionState();
  const { saveAppearance } = useSessionManager();

  return (
    <View style={styles.section}>
      <Text color="textMuted" role="heading" variant="label">
        Appearance
      </Text>
      <SegmentedControl
        onChange={(value) => saveAppearance(value).catch(showErrorToast)}
        options={APPEARANCE_OPTIONS}
        value={appearance}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
