import { StyleSheet, View } from "react-native";

import { getCaptureTitle } from "../../domain/captures/captureText";
import { Card, Divider, memoizeRow, MenuButton } from "../ui";
import { CapturePreview } from "./CapturePreview";
import { TargetRow } from "./TargetRow";

export const SortedCaptureRow = memoizeRow(function SortedCaptureRow({ capture, actions }) {
  return (
    <Card style={styles.card}>
      <View style={styles.preview}>
        <CapturePreview capture={capture} onPress={() => actions.openCapture(capture)} />
        <MenuButton itemName={getCaptureTitle(capture)} onPress={() => actions.openMenu(capture)} />
      </View>
      <Divider />
      <TargetRow
        capture={capture}
        onOpen={actions.openTarget}
        action={{ label: "Back to inbox", onPress: () => actions.reopenCapture(capture) }}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10, paddingHorizontal: 14, paddingVertical: 0 },
  preview: { alignItems: "center", flexDirection: "row" },
});
