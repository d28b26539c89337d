import Cpu from "lucide-react-native/icons/cpu";
import KeyRound from "lucide-react-native/icons/key-round";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash2 from "lucide-react-native/icons/trash-2";
import { StyleSheet, View } from "react-native";

import { openSheet } from "../../context/sheets";
import { spacing } from "../../design";
import { AI_PROVIDERS } from "../../domain/aiProviders";
import { useAiSettings, useKeyTest, useProviderReset } from "../../hooks/coach/aiSettings";
import { ListGroup, ListRow, PickerRow, Text } from "../ui";
import { KeyTestBanner } from "./KeyTestBanner";

const PROVIDER_OPTIONS = [
  { value: "none", label: "None" },
  ...Object.entries(AI_PROVIDERS).map(([value, { label }]) => ({ value, label })),
];

export function CoachSection() {
  const settings = useAiSettings();
  const resetProvider = useProviderReset(settings);
  const { result, testKey, clearResult } = useKeyTest();
  if (!settings) return null;
  const { provider, model, keySuffix } = settings;

  function openKeySheet() {
    clearResult();
    openSheet("aiKey", { settings });
  }

  return (
    <View style={styles.section}>
      <ListGroup title="Coach">
        <PickerRow
          icon={Sparkles}
          label="Provider"
          onChange={(value) => value !== provider && resetProvider(value)}
          options={PROVIDER_OPTIONS}
          value={provider}
        />
        {provider !== "none" && (
          <ListRow
            description={keySuffix && `•••• •••• ${keySuffix}`}
            icon={KeyRound}
            label={keySuffix ? "API key" : "Add your API key"}
            onPress={openKeySheet}
            action={keySuffix && { label: "Test key", onPress: () => testKey() }}
          />
        )}
        {keySuffix && (
          <ListRow
            icon={Cpu}
            label="Model"
            onPress={openKeySheet}
            value={model || AI_PROVIDERS[provider].defaultModel}
          />
        )}
        {keySuffix && (
          <ListRow
            color="danger"
            hasChevron={false}
            icon={Trash2}
            label="Remove key"
            onPress={() => resetProvider(provider)}
          />
        )}
      </ListGroup>
      {keySuffix && <KeyTestBanner result={result} />}
      <Text color="textMuted" variant="caption">
        The coach sends counts and project and leaf titles, never your notes or captures.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
