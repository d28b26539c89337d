import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius } from "../../design";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

export function SwitchRow({ icon, label, description, isOn, onChange }) {
  const styles = useStyles();
  const control = (
    <Touchable
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      role="switch"
      style={styles.control}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
  return <ListRow description={description} icon={icon} label={label} trailing={control} />;
}

const useStyles = createThemedStyles((colors) => ({
  control: { justifyContent: "center", minHeight: layout.touchTarget },
  track: {
    backgroundColor: colors.controlBorder,
    borderRadius: radius.pill,
    padding: 3,
    width: 48,
  },
  activeTrack: { alignItems: "flex-end", backgroundColor: colors.growth },
  thumb: { backgroundColor: colors.card, borderRadius: radius.pill, height: 22, width: 22 },
}));
