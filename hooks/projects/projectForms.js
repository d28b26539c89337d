// The controllers of the project sheets.
import { z } from "zod/v3";

import { useServices } from "../../context/services";
import { openableUrl } from "../../domain/fieldSchemas";
import {
  branchSchema,
  harvestReflectionSchema,
  projectSchema,
  resourceSchema,
} from "../../domain/recordSchemas";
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

const projectFormSchema = projectSchema.pick({ title: true });
const branchFormSchema = branchSchema.pick({ name: true });
const harvestFormSchema = z.object({ harvestReflection: harvestReflectionSchema });
const linkFormSchema = resourceSchema.pick({ label: true }).extend({
  url: openableUrl,
});

export function useProjectForm({ project, onCreated }) {
  return useRecordForm({
    schema: projectFormSchema,
    collection: "projects",
    record: project,
    defaultValues: { title: project?.title ?? "" },
    createRecord: createProject,
    editRecord: editProject,
    onSaved: onCreated,
  });
}

export function useBranchForm({ projectId, branch }) {
  return useRecordForm({
    schema: branchFormSchema,
    collection: "branches",
    record: branch,
    defaultValues: { name: branch?.name ?? "" },
    createRecord: (transaction, values) => createBranch(transaction, { ...values, projectId }),
    editRecord: editBranch,
  });
}

export function useLinkResourceForm({ projectId, resource }) {
  return useRecordForm({
    schema: linkFormSchema,
    collection: "resources",
    record: resource,
    defaultValues: { url: resource?.url ?? "", label: resource?.label ?? "" },
    createRecord: (transaction, values) =>
      createResource(transaction, { ...values, projectId, kind: "link" }),
    editRecord: editResource,
  });
}

export function useHarvestForm(project) {
  const { haptics } = useServices();
  return useRecordForm({
    schema: harvestFormSchema,
    collection: "projects",
    record: project,
    defaultValues: { harvestReflection: project.harvestReflection ?? "" },
    toFields: (values) => ({ harvestReflection: values.harvestReflection || null }),
    async editRecord(transaction, edit) {
      // This keeps a reflection that another device has written meanwhile as a conflict copy.
      const { id, harvestReflection } = await editProject(transaction, edit);
      return harvestProject(transaction, { id, harvestReflection });
    },
    onSaved: () => haptics.playSuccess(),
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
