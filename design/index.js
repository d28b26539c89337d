export { palettes } from "./colors";
export { layout } from "./layout";
export { motion } from "./motion";
export { radius } from "./radius";
export { shadows } from "./shadows";
export { spacing } from "./spacing";
export { fonts, typography } from "./typography";
