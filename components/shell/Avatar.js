import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius } from "../../design";
import { Text } from "../ui";

export function Avatar({ displayName }) {
  const [initial = "H"] = displayName.toUpperCase();
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text allowFontScaling={false} color="growth" variant="bodyStrong">
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: "center",
    backgroundColor: colors.growthSoft,
    borderRadius: radius.pill,
    height: layout.touchTarget,
    justifyContent: "center",
    width: layout.touchTarget,
  },
}));
