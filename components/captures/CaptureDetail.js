import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { ConflictNotice } from "../conflicts";
import { LinkedReminders } from "../reminders";
import { ListGroup, ListRow, ScreenScrollView } from "../ui";
import { CaptureContent } from "./CaptureContent";
import { TargetRow } from "./TargetRow";

export function CaptureDetail({ capture, actions }) {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <ConflictNotice recordId={capture.id} />
      <CaptureContent capture={capture} />
      <ListGroup>
        <ListRow
          hasChevron={false}
          icon={Pencil}
          label={capture.text ? "Edit" : "Add a caption"}
          onPress={() => actions.openEditForm(capture)}
        />
        <ListRow
          hasChevron={false}
          icon={Share}
          label="Share"
          onPress={() => actions.shareCapture(capture)}
        />
      </ListGroup>
      {capture.status === "sorted" && (
        <ListGroup title="Sorted into">
          <TargetRow capture={capture} onOpen={actions.openTarget} />
        </ListGroup>
      )}
      <LinkedReminders itemId={capture.id} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
