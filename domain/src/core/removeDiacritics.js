/** Converts `Peña` to `Pena`. */
export function removeDiacritics(text) {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
