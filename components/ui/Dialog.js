import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { answerDialog, useDialogStore } from "../../context/dialog";
import { useServices } from "../../context/services";
import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Card } from "./Card";
import { Text } from "./Text";

/** Shows the dialog that `requestConfirmation` asked for. */
export function Dialog() {
  const styles = useStyles();
  const { haptics } = useServices();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  function confirmDialog() {
    if (dialog.isDestructive) haptics.playWarning();
    answerDialog(true);
  }

  function cancelDialog() {
    answerDialog(false);
  }

  return (
    <Modal
      animationType="fade"
      aria-label={dialog.title}
      navigationBarTranslucent
      onRequestClose={cancelDialog}
      statusBarTranslucent
      transparent
    >
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          onPress={cancelDialog}
          style={StyleSheet.absoluteFill}
          tabIndex={-1}
        />
        <Card aria-label={dialog.title} role="alertdialog" style={styles.card}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text numberOfLines={4} role="heading" variant="heading">
              {dialog.title}
            </Text>
            {dialog.message ? <Text color="textSecondary">{dialog.message}</Text> : null}
          </ScrollView>
          <ButtonRow>
            <Button
              label={dialog.cancelLabel ?? "Cancel"}
              onPress={cancelDialog}
              style={styles.button}
              variant="secondary"
            />
            <Button
              label={dialog.confirmLabel}
              onPress={confirmDialog}
              style={styles.button}
              variant={dialog.isDestructive ? "danger" : "primary"}
            />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: "center",
    backgroundColor: colors.backdrop,
    flex: 1,
    justifyContent: "center",
    padding: spacing.xl,
  },
  card: {
    borderRadius: radius.sheet,
    gap: spacing.xl,
    maxHeight: "85%",
    maxWidth: 400,
    padding: spacing.xl,
    width: "100%",
  },
  texts: { gap: spacing.sm, paddingVertical: spacing.xs },
  // The default padding wraps a two-word label at a window width of 320 pt.
  button: { paddingHorizontal: spacing.xs },
}));
