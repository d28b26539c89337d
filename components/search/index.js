export { SearchHeader } from "./SearchHeader";
export { SearchResults } from "./SearchResults";
export { SearchStart } from "./SearchStart";
