import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Touchable } from "./Touchable";

/** A bordered surface. With `onPress` it is a control, and takes the props of `Touchable`. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container {...props} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    padding: spacing.lg,
  },
}));
