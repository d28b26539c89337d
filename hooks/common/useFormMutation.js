import { use } from "react";

import { SheetEntryContext } from "../../context/sheets";
import { deleteFormDraft } from "../../storage/formDrafts";
import { useDatabaseMutation } from "./useDatabaseMutation";

/**
 * `useDatabaseMutation` for a form that keeps a draft. The stored draft is deleted in the same
 * transaction, so a launch cannot offer saved input again.
 */
export function useFormMutation(write, options) {
  const sheet = use(SheetEntryContext);
  return useDatabaseMutation(async (transaction, variables) => {
    await deleteFormDraft(transaction, sheet.id);
    return write(transaction, variables);
  }, options);
}
