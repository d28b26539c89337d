import { StyleSheet, View } from "react-native";

import { Checkbox, ListRow } from "../ui";

/** A `ListRow` after a checkbox. */
export function CheckRow({ label, isChecked, tone, onChange, ...rowProps }) {
  return (
    <View style={styles.row}>
      <Checkbox isChecked={isChecked} label={label} onChange={onChange} tone={tone} />
      <View style={styles.body}>
        <ListRow hasChevron={false} label={label} {...rowProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", marginLeft: -10 },
  body: { flex: 1 },
});
