import { THEMES } from '../../theme/colors.js';

const { colors, tones } = THEMES.light;

const TONE_CSS = Object.entries(tones)
  .map(([name, { text, tint }]) => `.${name} { color: ${text}; background: ${tint}; }`)
  .join('\n');

// Blocks have a top margin only, so that no trailing space can start a blank page.
export const REPORT_CSS = `
  @page {
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: ${colors.mutedText}; }
  }
  ${TONE_CSS}
  .unbreakable { break-inside: avoid; page-break-inside: avoid; }
  .row { display: flex; align-items: flex-start; gap: 8pt; }
  .fill { flex: 1; min-width: 0; }
  .muted { color: ${colors.mutedText}; font-size: 9pt; }
  .overline { color: ${colors.mutedText}; font-size: 8pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }

  .masthead { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.action}; font-size: 11pt; font-weight: 700; }
  .masthead .title { color: ${tones.info.text}; }
  h1 { margin-top: 16pt; font-size: 26pt; }
  .location { color: ${colors.mutedText}; font-size: 12pt; }
  .facts { justify-content: space-between; gap: 16pt; margin-top: 14pt; }
  .facts div { min-width: 72pt; }
  .facts dd { font-weight: 600; }
  .totals { align-items: stretch; margin-top: 14pt; }
  .totals > div { padding: 8pt 12pt; border-radius: 8pt; }
  .outcome { display: flex; align-items: center; font-size: 15pt; font-weight: 700; }
  .count { width: 76pt; border: 0.75pt solid ${colors.border}; }
  .count b { display: block; font-size: 16pt; line-height: 1.2; }
  .notice { margin-top: 8pt; padding: 8pt 12pt; border-radius: 8pt; font-weight: 600; }

  h2 { margin-top: 20pt; }
  h3.overline { margin-top: 14pt; color: ${tones.info.text}; font-size: 9pt; }
  .item { margin-top: 5pt; padding-top: 5pt; border-top: 0.75pt solid ${colors.border}; }
  .label { font-weight: 600; }
  .result { width: 50pt; padding: 1pt 0; border-radius: 4pt; font-size: 9pt; font-weight: 700; text-align: center; }
  .note { margin-top: 3pt; padding-right: 58pt; white-space: pre-line; }

  .photos { padding-top: 8pt; }
  .continuation { padding-top: 6pt; font-size: 8pt; }
  .continuation + .photos { padding-top: 2pt; }
  .photos img { display: block; width: calc((100% - 16pt) / 3); height: 156pt; object-fit: contain; background: ${colors.field}; }
  .placeholder { width: 31%; padding: 24pt 12pt; border: 0.75pt dashed ${colors.mutedText}; border-radius: 4pt; text-align: center; }
  .comparison img { width: 100%; height: 180pt; }
  .comparison .placeholder { width: 100%; }
  .comparison .overline { padding-bottom: 3pt; }
`;
