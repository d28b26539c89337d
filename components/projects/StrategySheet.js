import { useStrategyEditor } from "../../hooks/projects/projectForms";
import { Sheet, SheetDoneButton, TextField } from "../ui";

export function StrategySheet({ project }) {
  const { value, changeValue, flushValue, saveError } = useStrategyEditor(project);
  return (
    <Sheet
      footer={<SheetDoneButton />}
      isDirty={Boolean(saveError)}
      onBeforeDismiss={flushValue}
      title="Trunk"
    >
      <TextField
        autoFocus
        error={saveError}
        label="Strategy"
        multiline
        onBlur={flushValue}
        onChangeText={changeValue}
        placeholder="The approach that holds it all up"
        style={{ minHeight: 180 }}
        value={value}
      />
    </Sheet>
  );
}
