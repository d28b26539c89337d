export { ImportCounts } from "./ImportCounts";
export { IMPORT_FORMATS } from "./importFormats";
export { ImportIllustration } from "./ImportIllustration";
export { ImportIntroduction } from "./ImportIntroduction";
export { ImportPreview } from "./ImportPreview";
export { ImportProgress } from "./ImportProgress";
