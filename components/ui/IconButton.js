import { memo } from "react";

import { createThemedStyles } from "../../context/theme";
import { layout, radius } from "../../design";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = { outlined: "text", plain: "textMuted", primary: "onPrimary" };

export const IconButton = memo(function IconButton({
  icon,
  variant = "outlined",
  color = ICON_COLORS[variant],
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.button, styles[variant], style]}>
      <Icon color={color} icon={icon} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    height: layout.touchTarget,
    justifyContent: "center",
    width: layout.touchTarget,
  },
  outlined: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  plain: { borderRadius: radius.md },
  primary: { backgroundColor: colors.primary, borderRadius: radius.md },
}));
