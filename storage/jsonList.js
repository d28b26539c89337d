/** An SQL list for `IN`. Its one parameter is a JSON array, so the list has no length limit. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";
