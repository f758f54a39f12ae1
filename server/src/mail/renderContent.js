import escapeHtml from 'escape-html';

/**
 * @typedef {object} Content An e-mail or a web page. Every value is plain text.
 * @property {string} locale
 * @property {string} title Also the subject of an e-mail.
 * @property {string[]} paragraphs
 * @property {string} [code]
 * @property {{label: string, value: string}[]} [facts]
 * @property {{label: string, url: string}} [button]
 * @property {{hint: string, url: string}} [link] An address that the reader can copy.
 * @property {string} [footer]
 */

// Mail clients drop style sheets, so every style is inline.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#f4f5f7;color:#111827;font:16px/24px -apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif',
  column: 'max-width:480px;margin:0 auto;word-break:break-word',
  brand: 'margin:0 0 16px;color:#1d4ed8;font-size:20px;font-weight:700',
  card: 'padding:24px;background:#ffffff;border:1px solid #e2e5ea;border-radius:16px',
  title: 'margin:0;font-size:24px;line-height:30px',
  paragraph: 'margin:12px 0 0',
  code: 'margin:20px 0 0;padding:16px 0;background:#e3edff;border-radius:16px;color:#1d4ed8;font-size:32px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center',
  facts: 'width:100%;margin-top:20px;border-collapse:collapse',
  factLabel:
    'width:40%;padding:10px 12px 10px 0;border-top:1px solid #e2e5ea;color:#566070;font-weight:400;text-align:left;vertical-align:top',
  factValue:
    'padding:10px 0;border-top:1px solid #e2e5ea;font-weight:600;vertical-align:top;white-space:pre-line',
  button:
    'display:block;margin-top:20px;padding:16px;background:#2563eb;border-radius:16px;color:#ffffff;font-weight:600;text-align:center;text-decoration:none',
  note: 'margin:16px 0 0;color:#566070;font-size:14px;line-height:20px',
  link: 'margin:8px 0 0;padding:12px;background:#eceef2;border-radius:8px;font-size:14px;line-height:20px;word-break:break-all;-webkit-user-select:all;user-select:all',
};

function renderElement(tagName, styleName, text) {
  return `<${tagName} style="${STYLES[styleName]}">${escapeHtml(text)}</${tagName}>`;
}

function renderFacts(facts) {
  const rows = facts.map(
    ({ label, value }) =>
      `<tr>${renderElement('th', 'factLabel', label)}${renderElement('td', 'factValue', value)}</tr>`,
  );
  return `<table style="${STYLES.facts}">${rows.join('')}</table>`;
}

function renderButton({ label, url }) {
  return `<a href="${escapeHtml(url)}" style="${STYLES.button}">${escapeHtml(label)}</a>`;
}

/** @param {Content} content */
export function renderHtml({ locale, title, paragraphs, code, facts, button, link, footer }) {
  const blocks = [
    renderElement('h1', 'title', title),
    ...paragraphs.map((paragraph) => renderElement('p', 'paragraph', paragraph)),
    code && renderElement('p', 'code', code),
    facts && renderFacts(facts),
    button && renderButton(button),
    link && renderElement('p', 'note', link.hint),
    link && renderElement('p', 'link', link.url),
  ];
  return `<!doctype html>
<html lang="${escapeHtml(locale)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.column}">
${renderElement('p', 'brand', 'Keyturn')}
<div style="${STYLES.card}">
${blocks.filter(Boolean).join('\n')}
</div>
${footer ? renderElement('p', 'note', footer) : ''}
</div>
</body>
</html>`;
}

/** @param {Content} content */
export function renderText({ title, paragraphs, code, facts, link, footer }) {
  const blocks = [
    title,
    ...paragraphs,
    code,
    facts?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    link && `${link.hint}\n${link.url}`,
    footer,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
