import LogOut from "lucide-react-native/icons/log-out";
import Trash2 from "lucide-react-native/icons/trash-2";

import { useIsOnline } from "../../context/connectivity";
import { openSheet } from "../../context/sheets";
import { useSignOut } from "../../hooks/profile/useSignOut";
import { ListGroup, ListRow, Text } from "../ui";
import { ActionRow } from "./ActionRow";

export function SessionSection() {
  const isOnline = useIsOnline();
  const { signOut, busyMessage } = useSignOut();

  return (
    <ListGroup title="Account">
      <ActionRow busyMessage={busyMessage} icon={LogOut} label="Sign out" onPress={signOut} />
      <ListRow
        color="danger"
        hasChevron={false}
        icon={Trash2}
        isDisabled={!isOnline}
        label="Delete account"
        onPress={() => openSheet("deleteAccount")}
        trailing={
          !isOnline && (
            <Text color="textSecondary" variant="caption">
              Connection needed
            </Text>
          )
        }
      />
    </ListGroup>
  );
}
