import { ApiError } from './ApiError.js';

/** Parses part of a request with a Zod schema, if there is one. Throws `invalid_request` for the first issue. */
export function parseInput(schema, value) {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(value ?? {});
  if (!error) return data;
  const [issue] = error.issues;
  const field = issue.path.join('.');
  throw new ApiError('invalid_request', `Invalid ${field || 'input'}: ${issue.message}`, {
    field,
    limit: issue.maximum ?? issue.minimum,
  });
}
