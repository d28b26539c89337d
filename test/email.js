import { randomUUID } from "node:crypto";

/** Returns an address that no account has yet. */
export function createEmail() {
  return `${randomUUID()}@example.com`;
}
