import { DomainError, LIMITS } from '@keyturn/domain';
import { findInviteToken } from '../../services/session/inviteLinks';

const CODE_PATTERN = /^\d{6}$/;

function assertValid(isValid, code, details) {
  if (!isValid) throw new DomainError(code, `Field ${details.field} fails check ${code}`, details);
}

export function parsePassword(value, field) {
  const limit = LIMITS.passwordMaxLength;
  assertValid(value !== '', 'password_missing', { field });
  assertValid(value.length <= limit, 'password_too_long', { field, limit });
  return value;
}

export function parseNewPassword(value, field) {
  const limit = LIMITS.passwordMinLength;
  assertValid(value.length >= limit, 'password_too_short', { field, limit });
  return parsePassword(value, field);
}

/** Removes the white space that a pasted code can contain. */
export function parseCode(value, field) {
  const code = value.replace(/\s/g, '');
  assertValid(CODE_PATTERN.test(code), 'code_malformed', { field });
  return code;
}

/** Returns the token of the link. */
export function parseInviteLink(value, field) {
  const token = findInviteToken(value);
  assertValid(token, 'invite_link_malformed', { field });
  return token;
}

/** Returns the parsers of `PasswordOrCodeFields`. The field that is not in use becomes `undefined`. */
export function createCredentialParsers(passwordParser) {
  return {
    password: (value, field, { usesCode }) => (usesCode ? undefined : passwordParser(value, field)),
    code: (value, field, { usesCode }) => (usesCode ? parseCode(value, field) : undefined),
  };
}
