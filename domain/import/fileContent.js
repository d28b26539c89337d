import { attempt } from "es-toolkit/util/attempt";

import { BYTES_PER_MEGABYTE } from "../../constants/import";
import { RuleError } from "../errors";
import { formatNumber } from "../text";

function formatMegabytes(byteCount) {
  return `${formatNumber(Math.ceil(byteCount / BYTES_PER_MEGABYTE))} MB`;
}

/** `subject` starts the message for the user, as in "This file". */
export function assertByteCount(subject, byteCount, maxByteCount) {
  if (byteCount <= maxByteCount) return;
  throw new RuleError(
    `byteCount must be at most ${maxByteCount}, got ${byteCount}`,
    `${subject} is ${formatMegabytes(byteCount)}, and the limit is ${formatMegabytes(maxByteCount)}. Import it in parts.`,
  );
}

/** Returns the text without a byte-order mark and with LF line endings, or null if not UTF-8. */
export function decodeText(bytes) {
  const [error, text] = attempt(() => new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  return error || text.includes("\0") ? null : text.replace(/\r\n?/g, "\n");
}

export function requireText(bytes, fileName) {
  const text = decodeText(bytes);
  if (text !== null) return text;
  throw new RuleError(
    `${fileName} must be UTF-8 text`,
    `${fileName} isn't UTF-8 text. Save it as UTF-8 and try again.`,
  );
}
