import { ITEM_ICONS } from "../../constants/itemIcons";
import { TARGET_TYPE_LABELS } from "../../domain/captures/captureText";
import { ListRow } from "../ui";

/** Links a sorted capture to the note, task or project that it became. */
export function TargetRow({ capture, action, onOpen }) {
  const icon = ITEM_ICONS[capture.sortedToType];
  if (capture.targetTitle === null) {
    return <ListRow color="textMuted" icon={icon} label="No longer here" action={action} />;
  }
  return (
    <ListRow
      description={TARGET_TYPE_LABELS[capture.sortedToType]}
      icon={icon}
      iconColor="growth"
      label={capture.targetTitle}
      onPress={() => onOpen(capture)}
      role="link"
      action={action}
    />
  );
}
