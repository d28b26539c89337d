import { getCaptureBody, getCaptureTitle } from "../domain/captures/captureText";
import { conversionSchema, getOverflowText, omitTitleLine } from "../domain/captures/conversion";
import { RuleError } from "../domain/errors";
import { buildBlocksFromText, createBlock } from "../domain/notes/blocks";
import { toDueFields } from "../domain/taskDue";
import { createNote } from "./notes";
import { createProject } from "./projects";
import { createResource } from "./resources";
import { createTask } from "./tasks";
import { requireRecord, updateStoredRecord } from "./writePath";

function createNoteTarget(transaction, capture, { title, projectId }) {
  const body = getCaptureBody({ text: omitTitleLine(capture.text, title), url: capture.url });
  const imageBlocks =
    capture.kind === "image" ? [createBlock({ type: "image", mediaPath: capture.mediaPath })] : [];
  const textBlocks = body ? buildBlocksFromText(body) : [];
  return createNote(transaction, { title, projectId, blocks: [...imageBlocks, ...textBlocks] });
}

function createTaskTarget(transaction, capture, values, timeZone) {
  const text = getOverflowText(capture, values, timeZone);
  return createTask(transaction, {
    title: values.title,
    description: getCaptureBody({ text, url: capture.url }),
    projectId: values.projectId,
    branchId: values.branchId,
    repeat: values.dueDate ? values.repeat : "none",
    ...toDueFields(values, timeZone),
  });
}

async function createProjectTarget(transaction, capture, values, timeZone) {
  const project = await createProject(transaction, {
    title: values.title,
    strategy: getOverflowText(capture, values, timeZone),
  });
  if (capture.url) {
    await createResource(transaction, {
      projectId: project.id,
      kind: "link",
      url: capture.url,
      label: capture.text ? getCaptureTitle(capture) : "",
    });
  }
  return project;
}

const TARGET_CREATORS = {
  note: createNoteTarget,
  task: createTaskTarget,
  project: createProjectTarget,
};

/** Creates the target that `values` describe, marks the capture sorted, and returns the target. */
export async function convertCapture(transaction, { id, values, timeZone }) {
  const capture = await requireRecord(transaction, "captures", id);
  if (capture.status !== "open") {
    throw new RuleError(
      `Capture ${id} must have status open, got ${capture.status}`,
      "This one is already sorted.",
    );
  }

  const { targetType, ...targetValues } = conversionSchema.parse(values);
  const target = await TARGET_CREATORS[targetType](transaction, capture, targetValues, timeZone);
  await updateStoredRecord(transaction, "captures", capture, {
    status: "sorted",
    sortedToType: targetType,
    sortedToId: target.id,
  });
  return target;
}
