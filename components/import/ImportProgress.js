import { Modal, StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { Button, ProgressBar, Screen, ScreenScrollView, StateMessage, Text } from "../ui";
import { WheelbarrowIllustration } from "./WheelbarrowIllustration";

/** Covers the app, because an import holds the database until it ends. */
export function ImportProgress({ title, ratio, onCancel }) {
  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onCancel}
      statusBarTranslucent
    >
      <Screen footer={<Button label="Cancel" onPress={onCancel} variant="secondary" />}>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <View style={styles.status}>
            <StateMessage
              illustration={<WheelbarrowIllustration />}
              message="Keep Heartwood open. If you cancel, nothing changes."
              title={title}
            />
            <ProgressBar label={title} ratio={ratio} />
            <Text align="center" color="textSecondary" variant="label">
              {Math.round(ratio * 100)}%
            </Text>
          </View>
        </ScreenScrollView>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  status: { gap: spacing.sm },
});
