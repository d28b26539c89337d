import { memo } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";

export const Divider = memo(function Divider() {
  return <View style={useStyles().divider} />;
});

const useStyles = createThemedStyles((colors) => ({
  divider: { backgroundColor: colors.border, height: 1 },
}));
