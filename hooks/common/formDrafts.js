import { pickBy } from "es-toolkit/object/pickBy";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { use, useEffect, useEffectEvent } from "react";

import { clearFormDraft, setFormDraft, useFormDraftStore } from "../../context/formDrafts";
import { isSheetOpen, reopenSheet, SheetEntryContext } from "../../context/sheets";
import { showToast } from "../../context/toast";
import { getFormDrafts, saveFormDrafts } from "../../storage/formDrafts";
import { useDraftPersistence } from "./useDraftPersistence";

function reopenForms(draftsBySheetId) {
  const drafts = Object.values(draftsBySheetId);
  if (drafts.length > 0) showToast({ message: "Picking up where you left off." });
  drafts.forEach(reopenSheet);
}

/** Reopens the forms that had unsaved input when the process ended. */
export function useFormDraftPersistence() {
  useDraftPersistence({
    store: useFormDraftStore,
    readDraft: getFormDrafts,
    saveDraft: saveFormDrafts,
    restoreDraft: reopenForms,
  });
}

/** Fills `form` from the draft of its sheet, and keeps that draft current. See `useSaveForm`. */
export function useFormDraft({ setValue, subscribe }, { keepsDraft, draftSheet }) {
  const sheet = use(SheetEntryContext);

  const updateDraft = useEffectEvent(({ values, defaultValues }) => {
    if (!keepsDraft || !isSheetOpen(sheet.id)) return;
    const { name, props } = draftSheet ?? sheet;
    const editedValues = pickBy(values, (value, field) => !isEqual(value, defaultValues[field]));
    if (Object.keys(editedValues).length === 0) clearFormDraft(sheet.id);
    else setFormDraft(sheet.id, { name, props, editedValues });
  });

  useEffect(() => {
    const draft = useFormDraftStore.getState()[sheet.id];
    for (const [field, value] of Object.entries(draft?.editedValues ?? {})) {
      setValue(field, value, { shouldDirty: true });
    }
    return subscribe({ formState: { values: true }, callback: (state) => updateDraft(state) });
  }, [setValue, sheet.id, subscribe]);
}
