import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Icon, StateMessage } from "../ui";

/** Explains why the camera or the microphone is unavailable. It takes the props of `StateMessage`. */
export function DeviceNotice({ icon, ...messageProps }) {
  const styles = useStyles();
  const illustration = (
    <View style={styles.circle}>
      <Icon color="textSecondary" icon={icon} size={30} />
    </View>
  );
  return <StateMessage {...messageProps} illustration={illustration} />;
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    backgroundColor: colors.raised,
    borderRadius: radius.pill,
    marginBottom: spacing.sm,
    padding: spacing.xl,
  },
}));
