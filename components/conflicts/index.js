export { ConflictList } from "./ConflictList";
export { ConflictNotice } from "./ConflictNotice";
