import Sprout from "lucide-react-native/icons/sprout";
import Trees from "lucide-react-native/icons/trees";
import { Modal, View } from "react-native";
import { create } from "zustand";

import { Button, ListGroup, ListRow, Text } from "../../components/ui";
import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";

const useChooserStore = create(() => ({ resolve: null }));

/** Resolves to the chosen address, or to null on cancel. */
export function chooseAccount() {
  return new Promise((resolve) => useChooserStore.setState({ resolve }));
}

export function AccountChooser() {
  const styles = useStyles();
  const resolve = useChooserStore((state) => state.resolve);
  if (!resolve) return null;

  function selectAccount(email) {
    useChooserStore.setState({ resolve: null });
    resolve(email);
  }

  return (
    <Modal onRequestClose={() => selectAccount(null)} transparent>
      <View style={styles.backdrop}>
        <View style={styles.panel}>
          <Text role="heading" variant="heading">
            Choose a test account
          </Text>
          <ListGroup>
            <ListRow
              description="A few months of projects, notes and habits"
              icon={Trees}
              label="Demo account"
              onPress={() => selectAccount("demo@example.com")}
            />
            <ListRow
              description="Start from nothing"
              icon={Sprout}
              label="Empty account"
              onPress={() => selectAccount("empty@example.com")}
            />
          </ListGroup>
          <Button label="Cancel" onPress={() => selectAccount(null)} variant="secondary" />
        </View>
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
  panel: {
    backgroundColor: colors.background,
    borderRadius: radius.sheet,
    gap: spacing.lg,
    maxWidth: 400,
    padding: spacing.xl,
    width: "100%",
  },
}));
