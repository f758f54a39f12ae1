const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Markup that `html` produced, and that is therefore not escaped a second time. */
class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

function renderValue(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value for use as text or in a quoted attribute. Fragments nest,
 * arrays are joined, and `null`, `undefined` and `false` render nothing.
 * @returns {HtmlFragment}
 */
export function html(strings, ...values) {
  return new HtmlFragment(strings.map((text, index) => text + renderValue(values[index])).join(''));
}
