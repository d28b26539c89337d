import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Search from "lucide-react-native/icons/search";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount } from "../../context/account";
import { useIsOnline } from "../../context/connectivity";
import { layout, spacing } from "../../design";
import { Banner, IconButton, Text, Touchable } from "../ui";
import { Avatar } from "./Avatar";

function openSearch() {
  router.navigate("/search");
}

export const TabHeader = memo(function TabHeader({ title, subtitle, action }) {
  const { user } = useAccount();
  const isOnline = useIsOnline();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text
              color="textMuted"
              maxFontSizeMultiplier={layout.maxHeaderFontScale}
              variant="label"
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon={Search} label="Search" onPress={openSearch} />
        {action}
        <Touchable label="Profile" onPress={() => router.navigate("/profile")}>
          <Avatar displayName={user.displayName} />
        </Touchable>
      </View>
      {!isOnline && (
        <Banner icon={CloudOff} message="Offline. Everything is saved on this phone." />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  titles: { flex: 1, minHeight: 52 },
});
