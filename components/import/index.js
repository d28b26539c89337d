export { CottageIllustration } from "./CottageIllustration";
export { ImportCounts } from "./ImportCounts";
export { IMPORT_FORMATS } from "./importFormats";
export { ImportIntroduction } from "./ImportIntroduction";
export { ImportPreview } from "./ImportPreview";
export { ImportProgress } from "./ImportProgress";
export { TippedPotIllustration } from "./TippedPotIllustration";
