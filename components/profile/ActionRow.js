import { ActivityIndicator } from "react-native";

import { useColors } from "../../context/theme";
import { ListRow } from "../ui";

/** A `ListRow` for slow work. While `busyMessage` is set, it shows a spinner and takes no press. */
export function ActionRow({ busyMessage, ...rowProps }) {
  const colors = useColors();
  if (!busyMessage) return <ListRow hasChevron={false} {...rowProps} />;

  return (
    <ListRow
      description={busyMessage}
      icon={rowProps.icon}
      label={rowProps.label}
      trailing={<ActivityIndicator aria-label={busyMessage} color={colors.textSecondary} />}
    />
  );
}
