/** A version with this stamp never beats an edit or a delete (docs/sync.md, A8). */
export const GENERATED_UPDATED_AT = "1970-01-01T00:00:00.000Z";
