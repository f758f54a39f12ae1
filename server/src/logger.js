import pino from 'pino';

/** Omits the other properties of an error: those of a database error can hold row values. */
export function serializeError({ name, message, code, stack }) {
  return { name, message, code, stack };
}

/** @param {string} level @param {import('pino').DestinationStream} [destination] Defaults to stdout. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
