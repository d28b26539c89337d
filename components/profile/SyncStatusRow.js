import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { useManualSync, useSyncSummary } from "../../hooks/profile/syncStatus";
import { ListRow, ProgressBar } from "../ui";

const STATE_ICONS = {
  synced: { icon: CloudCheck, iconColor: "growth" },
  syncing: { icon: RefreshCw },
  offline: { icon: CloudOff },
  failed: { icon: CloudAlert, iconColor: "harvest" },
};

export function SyncStatusRow({ counts }) {
  const { state, title, caption, ratio } = useSyncSummary(counts);
  const startSync = useManualSync();

  return (
    <View style={styles.row}>
      <ListRow
        {...STATE_ICONS[state]}
        description={caption}
        label={title}
        action={{ label: "Sync now", isDisabled: state === "offline", onPress: startSync }}
      />
      {ratio !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label="Sync progress" ratio={ratio} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  progress: { paddingBottom: spacing.md },
});
