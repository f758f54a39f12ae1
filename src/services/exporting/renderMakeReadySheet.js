import {
  excludeDeleted,
  getDaysToReady,
  getPunchProgress,
  groupBy,
  isMoveInAtRisk,
  TRADES,
} from '@keyturn/domain';
import { THEMES } from '../../theme/colors';
import { html } from '../documents/html';
import { renderDocument } from '../documents/renderDocument';

const { colors, tones } = THEMES.light;

const WIDTH_PERCENTS_BY_COLUMN = {
  unit: 13,
  moveOutDate: 9,
  readyDate: 14,
  moveInDate: 9,
  tech: 13,
  vendors: 30,
  notes: 12,
};

const CSS = `
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.action}; }
  h2 { margin: 14pt 0 6pt; }
  table { table-layout: fixed; font-size: 9pt; }
  th, td { padding: 5pt; border: 0.75pt solid ${colors.border}; }
  th { background: ${colors.field}; font-size: 8pt; }
  .unit { font-size: 11pt; font-weight: 700; }
  .detail { color: ${colors.mutedText}; font-size: 8pt; }
  .warning { color: ${tones.danger.text}; font-size: 8pt; font-weight: 700; }
  .job { display: flex; gap: 4pt; }
  .job + .job { margin-top: 3pt; }
  .box { flex: none; width: 10pt; height: 10pt; margin-top: 1pt; border: 0.75pt solid; font-size: 8pt; line-height: 8.5pt; text-align: center; }
`;

function renderJob({ trade, vendorId, status, scheduledDate }, { t, format, vendorsById }) {
  return html`<div class="job">
    <span class="box">${status === 'completed' && '✓'}</span>
    <div>
      <b>${t(`common:trades.${trade}`)}</b> ${scheduledDate && format.formatDate(scheduledDate)}
      <p class="detail">${vendorsById[vendorId].name} · ${t(`common:vendorStatuses.${status}`)}</p>
    </div>
  </div>`;
}

function renderWarning(text) {
  return html`<p class="warning">${text}</p>`;
}

function renderTurnRow(turnState, context) {
  const { t, format, membersById, todayByPropertyId } = context;
  const { turn } = turnState;
  const today = todayByPropertyId[turn.propertyId];
  const daysToReady = getDaysToReady(turn, today);
  const jobs = excludeDeleted(turnState.vendorAssignments).sort(
    (a, b) => TRADES.indexOf(a.trade) - TRADES.indexOf(b.trade),
  );
  return html`<tr>
    <td>
      <p class="unit">${turn.unit}</p>
      <p class="detail">${t(`common:phases.${turn.phase}`)}</p>
    </td>
    <td>${format.formatDate(turn.moveOutDate)}</td>
    <td>
      <b>${format.formatDate(turn.readyDate)}</b>
      ${daysToReady < 0 && renderWarning(t('common:daysOverdue', { count: -daysToReady }))}
      ${daysToReady === 0 && renderWarning(t('common:dueToday'))}
    </td>
    <td>
      ${turn.moveInDate && format.formatDate(turn.moveInDate)}
      ${isMoveInAtRisk(turn, today) && renderWarning(t('exporting:sheet.atRisk'))}
    </td>
    <td>
      ${membersById[turn.techId]?.name}
      <p class="detail">${t('exporting:sheet.punchProgress', getPunchProgress(turnState))}</p>
    </td>
    <td>${jobs.map((job) => renderJob(job, context))}</td>
    <td></td>
  </tr>`;
}

function renderPropertyTable([propertyId, turnStates], context) {
  const headerCells = Object.entries(WIDTH_PERCENTS_BY_COLUMN).map(
    ([column, width]) =>
      html`<th style="width: ${width}%">${context.t(`exporting:sheet.columns.${column}`)}</th>`,
  );
  return html`<h2>${context.propertiesById[propertyId].name}</h2>
    <table>
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${turnStates.map((turnState) => renderTurnRow(turnState, context))}
      </tbody>
    </table>`;
}

/**
 * Returns the printable page of active turns, with one table for each property.
 * @param {object[]} turnStates
 * @param {object} context See `useTurnExport`.
 */
export function renderMakeReadySheet(turnStates, context) {
  const { t, format, language, title, today } = context;
  const turnStatesByPropertyId = groupBy(turnStates, ({ turn }) => turn.propertyId);
  const summary = [
    title,
    t('exporting:sheet.turnCount', { count: turnStates.length }),
    format.formatDateWithYear(today),
  ];
  const body = html`<header>
      <h1>${t('exporting:sheet.title')}</h1>
      <p>${summary.join(' · ')}</p>
    </header>
    ${[...turnStatesByPropertyId].map((group) => renderPropertyTable(group, context))}`;
  return renderDocument({ title: t('exporting:sheet.title'), language, css: CSS, body });
}
