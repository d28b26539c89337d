export { FocusBar } from "./FocusBar";
export { FocusButton } from "./FocusButton";
export { FocusContent } from "./FocusContent";
export { FocusFooter } from "./FocusFooter";
export { FocusHistory } from "./FocusHistory";
