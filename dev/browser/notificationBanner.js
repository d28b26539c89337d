import { fonts } from "../../design";

const VISIBLE_DURATION_MS = 10_000;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 10000; max-width: 420px; margin: auto; display: flex;
  flex-wrap: wrap; border-radius: 20px; background: #343836; box-shadow: 0 8px 24px #0006;`;
const BUTTON_STYLE = `flex: 1; padding: 12px 16px; border: 0; background: none; color: #fff; font: 14px/20px ${fonts.medium};`;

/** Draws what the system would. `onAction` gets "open", "done" or "snooze". */
export function showNotificationBanner({ title, body, hasActions }, onAction) {
  const banner = Object.assign(document.createElement("section"), {
    ariaLabel: "Notification",
    style: BANNER_STYLE,
  });

  function addButton(text, action, style = "") {
    const button = Object.assign(document.createElement("button"), {
      textContent: text,
      style: BUTTON_STYLE + style,
    });
    button.addEventListener("click", () => {
      banner.remove();
      onAction(action);
    });
    banner.append(button);
  }

  addButton(
    `${title}\n${body}`,
    "open",
    "flex-basis: 100%; text-align: left; white-space: pre-line;",
  );
  if (hasActions) {
    addButton("Done", "done");
    addButton("Snooze", "snooze");
  }
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}
