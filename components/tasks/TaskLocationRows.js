import GitBranch from "lucide-react-native/icons/git-branch";
import { useController } from "react-hook-form";

import { useBranchOptions } from "../../hooks/projects/projectQueries";
import { ProjectPickerRow } from "../projects/ProjectPickerRow";
import { Divider, PickerRow } from "../ui";

export const NO_BRANCH_OPTION = { value: null, label: "No branch" };

/** `ListGroup` rows for the `projectId` and `branchId` fields of `form`. */
export function TaskLocationRows({ form }) {
  const { field: projectField } = useController({ control: form.control, name: "projectId" });
  const { field: branchField } = useController({ control: form.control, name: "branchId" });
  const branchOptions = useBranchOptions(projectField.value);

  function selectProject(projectId) {
    if (projectId !== projectField.value) branchField.onChange(null);
    projectField.onChange(projectId);
  }

  return (
    <>
      <ProjectPickerRow onChange={selectProject} value={projectField.value} />
      {branchOptions.length > 0 && (
        <>
          <Divider />
          <PickerRow
            icon={GitBranch}
            label="Branch"
            onChange={branchField.onChange}
            options={[NO_BRANCH_OPTION, ...branchOptions]}
            value={branchField.value}
          />
        </>
      )}
    </>
  );
}
