import { INVALID_LINK_MESSAGE } from "../../constants/messages";
import { RuleError } from "../errors";
import { isUnlikelyHost, normalizeUrl } from "../urls";

export const BLANK_TEXT_MESSAGE = "Type something first.";
export const EMPTY_RECORDING_MESSAGE = "Nothing was recorded.";

const WEB_SCHEME_PATTERN = /^https?:\/\//i;

/**
 * Returns the capture fields for typed or shared text. A URL becomes a link, and so does one line
 * of text followed by a URL, which is how most apps share a page with its title. A name such as
 * "README.md" is a URL only with `expectsLink`.
 */
export function parseCaptureText(input, { expectsLink = false } = {}) {
  const text = input.trim();
  const lastWord = text.split(/\s+/).at(-1);
  const url = expectsLink || !isUnlikelyHost(lastWord) ? normalizeUrl(lastWord) : null;
  const caption = text.slice(0, text.length - lastWord.length).trim();

  if (url && !caption) return { kind: "link", url };
  if (url && WEB_SCHEME_PATTERN.test(lastWord) && !caption.includes("\n")) {
    // Punctuation after a URL ends the sentence, and would break the address.
    return { kind: "link", url: url.replace(/[.,;!?]$/, ""), text: caption };
  }
  return { kind: "text", text };
}

/** Throws a `RuleError` if `capture` lacks the content that its kind requires. */
export function assertCaptureContent({ kind, text, url, mediaPath, durationSec }) {
  if (kind === "text" && !text?.trim()) {
    throw new RuleError("text must not be blank in a text capture", BLANK_TEXT_MESSAGE);
  }
  if (kind === "link" && !normalizeUrl(url ?? "")) {
    throw new RuleError(`url must be an openable URL, got ${url}`, INVALID_LINK_MESSAGE);
  }
  if (kind === "image" && !mediaPath) {
    throw new RuleError("mediaPath is required in an image capture", "Choose a photo first.");
  }
  if (kind === "audio" && !(mediaPath && durationSec > 0)) {
    throw new RuleError(
      `An audio capture needs a mediaPath and durationSec > 0, got ${mediaPath} and ${durationSec}`,
      EMPTY_RECORDING_MESSAGE,
    );
  }
}
