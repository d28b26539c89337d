export { SearchHeader } from "./SearchHeader";
export { SearchIllustration } from "./SearchIllustration";
export { SearchResults } from "./SearchResults";
export { SearchStart } from "./SearchStart";
