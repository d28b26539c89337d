// The controllers of the project sheets.
import { z } from "zod/v3";

import { useServices } from "../../context/services";
import { useCloseSheet } from "../../context/sheets";
import {
  branchSchema,
  harvestReflectionSchema,
  projectSchema,
  resourceSchema,
} from "../../domain/recordSchemas";
import { normalizeUrl } from "../../domain/urls";
import { createBranch, editBranch } from "../../storage/branches";
import {
  createProject,
  editProject,
  editProjectAnswers,
  harvestProject,
} from "../../storage/projects";
import { createResource, editResource } from "../../storage/resources";
import { useAutosave } from "../common/useAutosave";
import { useDatabaseMutation } from "../common/useDatabaseMutation";
import { useRecordForm } from "../common/useRecordForm";
import { useSaveForm } from "../common/useSaveForm";

const projectFormSchema = projectSchema.pick({ title: true });
const branchFormSchema = branchSchema.pick({ name: true });
const harvestFormSchema = z.object({ harvestReflection: harvestReflectionSchema });
const linkFormSchema = resourceSchema.pick({ label: true }).extend({
  url: z.string().refine(normalizeUrl, "That doesn't look like a link.").transform(normalizeUrl),
});

export function useProjectForm({ project, onCreated }) {
  return useRecordForm({
    schema: projectFormSchema,
    recordId: project?.id,
    defaultValues: { title: project?.title ?? "" },
    createRecord: createProject,
    editRecord: editProject,
    onSaved: onCreated,
  });
}

export function useBranchForm({ projectId, branch }) {
  return useRecordForm({
    schema: branchFormSchema,
    recordId: branch?.id,
    defaultValues: { name: branch?.name ?? "" },
    createRecord: (transaction, values) => createBranch(transaction, { ...values, projectId }),
    editRecord: editBranch,
  });
}

export function useLinkResourceForm({ projectId, resource }) {
  return useRecordForm({
    schema: linkFormSchema,
    recordId: resource?.id,
    defaultValues: { url: resource?.url ?? "", label: resource?.label ?? "" },
    createRecord: (transaction, values) =>
      createResource(transaction, { ...values, projectId, kind: "link" }),
    editRecord: editResource,
  });
}

export function useHarvestForm(project) {
  const closeSheet = useCloseSheet();
  const { haptics } = useServices();
  const runHarvest = useDatabaseMutation(harvestProject);
  return useSaveForm({
    schema: harvestFormSchema,
    defaultValues: { harvestReflection: project.harvestReflection ?? "" },
    async onSave(values) {
      await runHarvest({ id: project.id, ...values });
      haptics.playSuccess();
      closeSheet();
    },
  });
}

export function useStrategyEditor(project) {
  const runEdit = useDatabaseMutation(editProject);
  return useAutosave({
    initialValue: project.strategy,
    onSave: ({ value, loadedValue }) =>
      runEdit({
        id: project.id,
        values: { strategy: value },
        loadedValues: { strategy: loadedValue },
      }),
  });
}

export function useAnswersEditor(project) {
  const runEdit = useDatabaseMutation(editProjectAnswers);
  return useAutosave({
    initialValue: project.w5h1,
    onSave: ({ value, loadedValue }) =>
      runEdit({ id: project.id, answers: value, loadedAnswers: loadedValue }),
  });
}
