import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Copy from "lucide-react-native/icons/copy";
import { StyleSheet, View } from "react-native";

import { useAccount } from "../../context/account";
import { spacing } from "../../design";
import { formatCount } from "../../domain/text";
import { Avatar } from "../shell/Avatar";
import { ListGroup, ListRow, Text } from "../ui";
import { SyncStatusRow } from "./SyncStatusRow";

export function AccountSection({ counts }) {
  const { user } = useAccount();

  return (
    <ListGroup>
      <View style={styles.identity}>
        <Avatar displayName={user.displayName} />
        <View style={styles.texts}>
          <Text variant="cardTitle">{user.displayName}</Text>
          <Text
            color="textSecondary"
            ellipsizeMode="middle"
            numberOfLines={1}
            selectable
            variant="supporting"
          >
            {user.email}
          </Text>
        </View>
      </View>
      <SyncStatusRow counts={counts} />
      {counts.rejectedCount > 0 && (
        <ListRow
          icon={CircleAlert}
          iconColor="danger"
          label="Couldn't sync"
          onPress={() => router.navigate("/profile/unsynced")}
          value={formatCount(counts.rejectedCount, "item")}
        />
      )}
      {counts.conflictCount > 0 && (
        <ListRow
          icon={Copy}
          label="Edited on two devices"
          onPress={() => router.navigate("/profile/conflicts")}
          value={formatCount(counts.conflictCount, "item")}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  texts: { flex: 1 },
});
