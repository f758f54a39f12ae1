import { RESULT_APPEARANCE } from '../../config/appearance.js';
import { html } from '../documents/html.js';

const PHOTOS_PER_ROW = 3;

function renderPlaceholder(message) {
  return html`<p class="placeholder muted">${message}</p>`;
}

function renderPhoto({ t, dataUrisById }, item, photo) {
  const dataUri = dataUrisById.get(photo.id);
  if (!dataUri) return renderPlaceholder(t('report:photos.missing'));
  return html`<img src="${dataUri}" alt="${item.label}" />`;
}

function renderGridRows(context, item) {
  const rowCount = Math.ceil(item.photos.length / PHOTOS_PER_ROW);
  return Array.from({ length: rowCount }, (_value, rowIndex) => {
    const cells = item.photos
      .slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW)
      .map((photo) => renderPhoto(context, item, photo));
    return html`<div class="row photos">${cells}</div>`;
  });
}

function renderComparisonCell(context, item, { kind, photos, rowIndex }) {
  const { t } = context;
  const photo = photos[rowIndex];
  if (!photo && rowIndex > 0) return html`<div class="fill"></div>`;
  return html`<figure class="fill">
    <figcaption class="overline">${t(`report:photos.${kind}`)}</figcaption>
    ${photo ? renderPhoto(context, item, photo) : renderPlaceholder(t('report:photos.none'))}
  </figure>`;
}

function renderComparisonRows(context, item) {
  const rowCount = Math.max(item.moveOutPhotos.length, item.photos.length);
  return Array.from({ length: rowCount }, (_value, rowIndex) => {
    const cells = [
      renderComparisonCell(context, item, {
        kind: 'moveOut',
        photos: item.moveOutPhotos,
        rowIndex,
      }),
      renderComparisonCell(context, item, { kind: 'final', photos: item.photos, rowIndex }),
    ];
    return html`<div class="row photos comparison">${cells}</div>`;
  });
}

/** Names the item again, because the row can start a page. */
function renderContinuation({ t }, { label }, photoRow) {
  return html`<div class="unbreakable">
    <p class="continuation muted">${t('report:photos.continued', { label })}</p>
    ${photoRow}
  </div>`;
}

function renderResult({ result, resultLabel }) {
  const { tone, symbol } = RESULT_APPEARANCE[result];
  return html`<span class="result ${tone}">${symbol} ${resultLabel}</span>`;
}

/**
 * Renders one item. A page breaks only between its photo rows.
 * @param {{t: import('i18next').TFunction, dataUrisById: Map<string, string>}} context
 * @param {import('./buildReport.js').ReportItem} item
 * @param {ReturnType<typeof html>[]} headings Rendered inside the item's first block, because
 *   WebKit ignores `break-after: avoid`.
 */
export function renderReportItem(context, item, headings) {
  const [firstPhotoRow, ...otherPhotoRows] =
    item.moveOutPhotos.length > 0
      ? renderComparisonRows(context, item)
      : renderGridRows(context, item);
  return html`
    <div class="unbreakable">
      ${headings}
      <div class="row item">
        <div class="fill">
          <p class="label">${item.label}</p>
          ${item.caption && html`<p class="muted">${item.caption}</p>`}
        </div>
        ${item.result && renderResult(item)}
      </div>
      ${item.note && html`<p class="note">${item.note}</p>`} ${firstPhotoRow}
    </div>
    ${otherPhotoRows.map((photoRow) => renderContinuation(context, item, photoRow))}
  `;
}
