export { GrowingTree } from "./GrowingTree";
export { InteractiveTree } from "./InteractiveTree";
export { ProjectTree } from "./ProjectTree";
export { StageCelebration } from "./StageCelebration";
export { STAGE_ICONS } from "./stageIcons";
