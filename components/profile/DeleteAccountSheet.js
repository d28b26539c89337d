import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Share from "lucide-react-native/icons/share";

import { useAccountDeletion } from "../../hooks/profile/useAccountDeletion";
import { useJsonExport } from "../../hooks/profile/useJsonExport";
import { Banner, Button, Sheet, Text, TextField } from "../ui";

export function DeleteAccountSheet() {
  const deletion = useAccountDeletion();
  const { exportJson, isExporting } = useJsonExport();

  const footer = (
    <>
      {!deletion.isOnline && <Banner icon={CloudOff} message="Connection needed" />}
      {deletion.hasFailed && (
        <Banner
          icon={CircleAlert}
          message="Couldn't delete your account. Everything is still on this phone. Please try again."
          tone="danger"
        />
      )}
      <Button
        isDisabled={!deletion.canDelete}
        isLoading={deletion.isDeleting}
        label="Delete everything"
        onPress={deletion.deleteAccount}
        variant="danger"
      />
    </>
  );

  return (
    <Sheet footer={footer} title="Delete your account?">
      <Text color="textSecondary">
        This erases every project, note, habit, photo and recording from the cloud and from all your
        devices. It can't be undone.
      </Text>
      <Banner
        action={isExporting ? null : { label: "Export first", onPress: exportJson }}
        icon={Share}
        message={isExporting ? "Preparing your file…" : "Want to keep a copy?"}
      />
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        label="Type DELETE to confirm"
        onChangeText={deletion.setConfirmation}
        value={deletion.confirmation}
      />
    </Sheet>
  );
}
