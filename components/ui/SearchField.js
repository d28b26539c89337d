import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const styles = useStyles();
  const { hasLargeText } = usePageLayout();
  return (
    <View style={styles.field}>
      <Icon color="textMuted" icon={Search} size={18} />
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        label={label}
        onChangeText={onChangeText}
        placeholder={hasLargeText ? "Search" : label}
        style={styles.input}
        value={value}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          label="Clear search"
          onPress={() => onChangeText("")}
          variant="plain"
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
    flexDirection: "row",
    gap: 10,
    paddingLeft: spacing.md,
  },
  input: { flex: 1, minHeight: layout.touchTarget },
}));
