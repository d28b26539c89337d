import Leaf from "lucide-react-native/icons/leaf";
import Plus from "lucide-react-native/icons/plus";

import { useBranchOptions } from "../../hooks/projects/projectQueries";
import { useAddTaskForm } from "../../hooks/tasks/taskForms";
import { Badge, Chip, ChipRow, FormSheet, ListGroup } from "../ui";
import { NO_BRANCH_OPTION } from "./TaskLocationRows";
import { TaskTitleField } from "./TaskTitleField";
import { TypedDueRow } from "./TypedDueRow";

export function AddTaskSheet({ projectId, branchId: initialBranchId = null }) {
  const { form, draft, typedDue, addedTitles, selectBranch } = useAddTaskForm({
    projectId,
    initialBranchId,
  });
  const branchOptions = useBranchOptions(projectId);
  const allOptions = [NO_BRANCH_OPTION, ...branchOptions];
  const isInitialOption = (option) => option.value === initialBranchId;
  const orderedOptions = [
    ...allOptions.filter(isInitialOption),
    ...allOptions.filter((option) => !isInitialOption(option)),
  ];

  return (
    <FormSheet
      form={form}
      isDirty={draft.title !== ""}
      submitIcon={Plus}
      submitLabel="Add"
      title="Add a leaf"
      titleAccessory={
        addedTitles.length > 0 && <Badge icon={Leaf} label={`${addedTitles.length} added`} />
      }
    >
      <TaskTitleField
        autoFocus
        form={form}
        placeholder={addedTitles.length > 0 ? "And after that?" : "What's the next small step?"}
        returnKeyType="next"
        submitBehavior="submit"
      />
      {branchOptions.length > 0 && (
        <ChipRow>
          {orderedOptions.map(({ value, label }) => (
            <Chip
              isSelected={value === draft.branchId}
              key={String(value)}
              label={label}
              onPress={() => selectBranch(value)}
            />
          ))}
        </ChipRow>
      )}
      <ListGroup>
        <TypedDueRow draft={draft} typedDue={typedDue} />
      </ListGroup>
    </FormSheet>
  );
}
