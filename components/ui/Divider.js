import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { backgroundColor: colors.border, height: 1 },
}));
