export { FocusButton } from "./FocusButton";
