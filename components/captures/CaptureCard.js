import { StyleSheet } from "react-native";

import { openSheet } from "../../context/sheets";
import { Card } from "../ui";
import { CapturePreview } from "./CapturePreview";

/** A capture shown beside another item. A tap opens all of it in a sheet. */
export function CaptureCard({ capture }) {
  return (
    <Card style={styles.card}>
      <CapturePreview
        capture={capture}
        onPress={() => openSheet("capture", { capture })}
        showsDate
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingHorizontal: 14, paddingVertical: 0 },
});
