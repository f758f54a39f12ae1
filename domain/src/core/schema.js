import { isCalendarDate, isTimeZone } from './dates.js';
import { DomainError } from './DomainError.js';
import { LIMITS } from './limits.js';

// Only derived ids contain a colon, so a client-generated id can never collide with one.
const NEW_ID_PATTERN = /^[\w-]{1,64}$/;
const ID_PATTERN = /^[\w:-]{1,256}$/;
const EMAIL_PATTERN = /^[^\s@,;<>?&]+@[^\s@,;<>?&]+\.[^\s@,;<>?&]+$/;
const PHONE_PATTERN = /^\+?(?:[\s().-]*\d){7,15}$/;
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

function assertRule(isSatisfied, field, rule, limit) {
  if (isSatisfied) return;
  const limitSuffix = limit === undefined ? '' : ` (limit ${limit})`;
  throw new DomainError(
    'invalid_argument',
    `Argument ${field} violates rule ${rule}${limitSuffix}`,
    { field, rule, limit },
  );
}

function createParser(rule, isValid) {
  return (value, field) => {
    assertRule(value !== undefined && value !== null && value !== '', field, 'required');
    assertRule(isValid(value), field, rule);
    return value;
  };
}

function createPatternParser(rule, pattern) {
  return createParser(rule, (value) => typeof value === 'string' && pattern.test(value));
}

/** Returns whether PostgreSQL can store `text`: it rejects NUL and lone surrogates. */
export function isStorableText(text) {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

function createTextParser({ maxLength, isRequired, pattern, patternRule }) {
  return (value, field) => {
    assertRule(typeof (value ?? '') === 'string', field, 'type');
    const text = (value ?? '').trim();
    assertRule(text !== '' || !isRequired, field, 'required');
    assertRule(text.length <= maxLength, field, 'maxLength', maxLength);
    assertRule(isStorableText(text), field, 'characters');
    assertRule(text === '' || !pattern || pattern.test(text), field, patternRule);
    return text;
  };
}

function parseProperties(parsers, value, field, shouldParseKey) {
  assertRule(typeof value === 'object' && value !== null && !Array.isArray(value), field, 'type');
  const parsed = {};
  for (const [key, parse] of Object.entries(parsers)) {
    if (shouldParseKey(key)) parsed[key] = parse(value[key], key);
  }
  return parsed;
}

/**
 * Parsers for mutation arguments, shared by forms and the server. A parser has the signature
 * `(value, field) => parsedValue` and throws `invalid_argument` with `{field, rule, limit}`.
 * Text is trimmed; absent optional text becomes `''`.
 */
export const schema = {
  newId: createPatternParser('type', NEW_ID_PATTERN),
  id: createPatternParser('type', ID_PATTERN),
  boolean: createParser('type', (value) => typeof value === 'boolean'),
  date: createParser('date', isCalendarDate),
  timeZone: createParser('timeZone', isTimeZone),
  name: createTextParser({ maxLength: LIMITS.nameLength, isRequired: true }),
  optionalName: createTextParser({ maxLength: LIMITS.nameLength }),
  note: createTextParser({ maxLength: LIMITS.noteLength, isRequired: true }),
  optionalNote: createTextParser({ maxLength: LIMITS.noteLength }),
  email: createTextParser({
    maxLength: LIMITS.nameLength,
    isRequired: true,
    pattern: EMAIL_PATTERN,
    patternRule: 'email',
  }),
  optionalEmail: createTextParser({
    maxLength: LIMITS.nameLength,
    pattern: EMAIL_PATTERN,
    patternRule: 'email',
  }),
  optionalPhone: createTextParser({ maxLength: 40, pattern: PHONE_PATTERN, patternRule: 'phone' }),

  oneOf: (values) => createParser('oneOf', (value) => values.includes(value)),

  integer: (min, max) => (value, field) => {
    createParser('integer', Number.isInteger)(value, field);
    assertRule(value >= min, field, 'min', min);
    assertRule(value <= max, field, 'max', max);
    return value;
  },

  /** Replaces `undefined` and `null` with `defaultValue`. */
  optional:
    (parse, defaultValue = null) =>
    (value, field) =>
      value === undefined || value === null ? defaultValue : parse(value, field),

  array: (parseElement) => (value, field) => {
    assertRule(Array.isArray(value), field, 'type');
    assertRule(value.length <= LIMITS.itemCount, field, 'maxCount', LIMITS.itemCount);
    return value.map((element) => parseElement(element, field));
  },

  /** Parses every key of `parsers` and drops unknown keys. */
  object: (parsers) => (value, field) => parseProperties(parsers, value, field, () => true),

  /** Like `object`, but keys that are absent stay absent. */
  partial: (parsers) => (value, field) =>
    parseProperties(parsers, value, field, (key) => value[key] !== undefined),
};

/** The fields that template items, punch items and inspection results have in common. */
export const CHECKLIST_ITEM_FIELDS = {
  area: schema.name,
  label: schema.name,
  photoRequired: schema.optional(schema.boolean, false),
  order: schema.integer(0, 1_000_000),
};
