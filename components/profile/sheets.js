import { DeleteAccountSheet } from "./DeleteAccountSheet";

export const PROFILE_SHEETS = { deleteAccount: DeleteAccountSheet };
