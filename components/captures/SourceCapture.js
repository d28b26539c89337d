import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { useSourceCaptureQuery } from "../../hooks/captures/captureQueries";
import { Text } from "../ui";
import { CaptureCard } from "./CaptureCard";

/** The capture that became the note, task or project `targetId`. Renders nothing without one. */
export function SourceCapture({ targetId, style }) {
  const { data: capture } = useSourceCaptureQuery(targetId);
  if (!capture) return null;

  return (
    <View style={[styles.section, style]}>
      <Text color="textMuted" role="heading" variant="label">
        From your inbox
      </Text>
      <CaptureCard capture={capture} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
