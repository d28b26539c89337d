import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { NestIllustration } from "./NestIllustration";
import { Text } from "./Text";

export function PickerEmptyState({ message }) {
  return (
    <View style={styles.container}>
      <NestIllustration />
      <Text align="center" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingBottom: spacing.md },
});
