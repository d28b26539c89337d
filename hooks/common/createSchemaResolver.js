import { toNestErrors } from "@hookform/resolvers";

/**
 * Returns a react-hook-form resolver for a Zod `schema`. Metro resolves `@hookform/resolvers/zod` to
 * CommonJS, which would bundle a second copy of react-hook-form.
 */
export function createSchemaResolver(schema) {
  return async function resolveValues(values, _context, options) {
    const { data, error } = await schema.safeParseAsync(values);
    if (!error) return { values: data, errors: {} };

    const errorsByPath = {};
    for (const { path, code, message } of error.issues) {
      errorsByPath[path.join(".")] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
