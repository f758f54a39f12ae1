import { RESULT_APPEARANCE } from '../../config/appearance.js';
import { html } from '../documents/html.js';
import { renderDocument } from '../documents/renderDocument.js';
import { listReportPhotos } from './buildReport.js';
import { renderReportItem } from './renderReportItem.js';
import { REPORT_CSS } from './reportCss.js';

function renderFact({ label, value }) {
  return html`<div>
    <dt class="overline">${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderCount({ count, label }) {
  return html`<div class="count"><b>${count}</b> <span class="muted">${label}</span></div>`;
}

function renderHeader(report) {
  const { tone, symbol } = RESULT_APPEARANCE[report.outcome.result];
  return html`<header>
    <div class="row masthead">
      <p class="fill">${report.workspaceName}</p>
      <p class="title">${report.title}</p>
    </div>
    <h1>${report.unit}</h1>
    <p class="location">${report.location}</p>
    <dl class="row facts">${report.facts.map(renderFact)}</dl>
    <div class="row totals">
      <div class="fill outcome ${tone}">${symbol} ${report.outcome.label}</div>
      ${report.counts.map(renderCount)}
    </div>
  </header>`;
}

/** @param {{title?: string, items: object[]}[]} groups Without items, nothing is rendered. */
function renderSection(context, title, groups) {
  return groups.map((group, groupIndex) => {
    const headings = [
      groupIndex === 0 && html`<h2>${title}</h2>`,
      group.title && html`<h3 class="overline">${group.title}</h3>`,
    ];
    return group.items.map((item, index) =>
      renderReportItem(context, item, index === 0 ? headings : []),
    );
  });
}

/**
 * Returns the printable page of a report.
 * @param {ReturnType<typeof import('./buildReport.js').buildReport>} report
 * @param {object} context
 * @param {import('i18next').TFunction} context.t
 * @param {Map<string, string>} context.dataUrisById By evidence id. The page names each photo that is absent.
 */
export function renderReportHtml(report, context) {
  const { t, dataUrisById } = context;
  const missingCount = listReportPhotos(report).filter(({ id }) => !dataUrisById.has(id)).length;
  const missingMessage = t('report:photos.missingCount', { count: missingCount });
  const blocks = [
    renderHeader(report),
    missingCount > 0 && html`<p class="notice warning">${missingMessage}</p>`,
    renderSection(context, t('report:sections.failures'), [{ items: report.failures }]),
    renderSection(context, t('report:sections.results'), report.areas),
    renderSection(context, t('report:sections.exceptions'), [{ items: report.exceptions }]),
  ];
  return renderDocument({
    title: `${report.title}: ${report.unit}, ${report.location}`,
    language: report.language,
    css: REPORT_CSS,
    body: html`${blocks}`,
  });
}
