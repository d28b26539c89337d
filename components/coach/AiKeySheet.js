import { AI_PROVIDERS } from "../../domain/aiProviders";
import { useAiKeyForm, useKeyTest } from "../../hooks/coach/aiSettings";
import { Button, FormSheet, FormTextField, Text } from "../ui";
import { KeyTestBanner } from "./KeyTestBanner";

const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoComplete: "off", autoCorrect: false };

export function AiKeySheet({ settings }) {
  const { label, defaultModel } = AI_PROVIDERS[settings.provider];
  const form = useAiKeyForm(settings);
  const { result, testKey, clearResult } = useKeyTest();
  const fieldProps = {
    ...VERBATIM_INPUT_PROPS,
    form,
    onChange: clearResult,
    onSubmitEditing: form.submitForm,
  };

  return (
    <FormSheet form={form} submitLabel="Save" title={`${label} key`}>
      <Text color="textSecondary" variant="supporting">
        Your key stays in this phone's secure storage, and is sent only to {label}.
      </Text>
      <FormTextField
        {...fieldProps}
        autoFocus={!settings.keySuffix}
        label="API key"
        name="apiKey"
        placeholder={
          settings.keySuffix ? `Saved, ending in ${settings.keySuffix}` : "Paste your key"
        }
        secureTextEntry
      />
      <FormTextField
        {...fieldProps}
        label="Model (optional)"
        name="model"
        placeholder={defaultModel}
      />
      <KeyTestBanner result={result} />
      <Button
        label="Test key"
        onPress={() => form.handleSubmit((values) => testKey(values))()}
        variant="secondary"
      />
    </FormSheet>
  );
}
