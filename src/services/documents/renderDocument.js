import { THEMES } from '../../theme/colors.js';
import { html } from './html.js';
import { PAGE } from './page.js';

const { colors } = THEMES.light;

// A document runs no script and makes no request, so it also prints offline.
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const BASE_CSS = `
  @page { margin: ${PAGE.margin}pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body {
    color: ${colors.text};
    background: ${colors.card};
    font: 10pt/1.4 Inter, -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  h1 { font-size: 22pt; line-height: 1.2; letter-spacing: -0.02em; }
  h2 { font-size: 13pt; }
  h3 { font-size: 10.5pt; }
  h1, h2, h3 { break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { text-align: left; vertical-align: top; }
  tr, img { break-inside: avoid; }
  @media screen { body { max-width: ${PAGE.width}pt; margin: 0 auto; padding: ${PAGE.margin}pt; } }
`;

/**
 * Returns a printable HTML page in the light theme.
 * @param {object} document
 * @param {string} document.title
 * @param {string} document.language
 * @param {string} [document.css] Follows the shared styles. It is not escaped, so it must hold no user input.
 * @param {ReturnType<typeof html>} document.body
 */
export function renderDocument({ title, language, css = '', body }) {
  return [
    '<!DOCTYPE html>',
    `<html lang="${html`${language}`}"><head>`,
    '<meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    html`<title>${title}</title>`,
    `<style>${BASE_CSS}${css}</style></head>`,
    html`<body>
      ${body}
    </body>`,
    '</html>',
  ].join('\n');
}
