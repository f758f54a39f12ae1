export function toSnakeCase(identifier) {
  return identifier.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export function toCamelCase(identifier) {
  return identifier.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase());
}
