/**
 * Returns the user-facing text of a `DomainError`, an `ApiError` or a stored rejection.
 * @param {import('i18next').TFunction} t
 * @param {{code?: string, details?: object}} error
 */
export function translateError(t, { code, details = {} }) {
  const key = code === 'invalid_argument' ? `errors:rules.${details.rule}` : `errors:${code}`;
  return t([key, 'errors:unknown'], { replace: details });
}
