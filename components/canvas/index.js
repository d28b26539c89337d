export { CanvasFooter } from "./CanvasFooter";
export { ProjectCanvas } from "./ProjectCanvas";
