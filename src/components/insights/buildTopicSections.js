function sortDescending(items, getValue) {
  return [...items].sort((a, b) => getValue(b) - getValue(a));
}

function listDurationItems(results, t) {
  return sortDescending(results, ({ dayCount }) => dayCount).map(({ turn, dayCount }) => ({
    id: turn.id,
    turn,
    figure: t('common:days', { count: dayCount }),
  }));
}

/** A vendor can have several late jobs on one turn, so the ids include the index. */
function listLateItems(delays, t) {
  return sortDescending(delays, ({ daysLate }) => daysLate).map(({ turn, daysLate }, index) => ({
    id: `${turn.id}/${index}`,
    turn,
    figure: t('insights:daysLate', { count: daysLate }),
    figureColor: 'danger',
  }));
}

function createSection(name, items, t) {
  const detail = t(name === 'lateJobs' ? 'insights:jobCount' : 'insights:turnCount', {
    count: items.length,
  });
  return { title: t(`insights:sections.${name}`), detail, items };
}

function buildDaysSections({ results }, { t }) {
  return [createSection('slowestFirst', listDurationItems(results, t), t)];
}

function buildOnTimeSections({ results }, { t }) {
  const lateResults = results.filter(({ daysLate }) => daysLate > 0);
  const onTimeResults = results.filter(({ daysLate }) => daysLate === 0);
  return [
    createSection('late', listLateItems(lateResults, t), t),
    createSection('onTime', listDurationItems(onTimeResults, t), t),
  ];
}

function buildWeekSections({ weeks }, { t, formatDate }) {
  return [...weeks].reverse().map(({ startDate, medianDays, results }) => ({
    title: t('insights:weekOf', { date: formatDate(startDate) }),
    detail: t('insights:median', { count: medianDays ?? 0 }),
    items: listDurationItems(results, t),
  }));
}

function buildExtensionSections({ extensions }, { t }) {
  const turns = extensions.results.map(({ turn }) => turn);
  const items = sortDescending(turns, ({ outcome }) => outcome.extensionDayCount).map((turn) => ({
    id: turn.id,
    turn,
    figure: t('common:plusDays', { count: turn.outcome.extensionDayCount }),
    figureColor: 'warning',
  }));
  return [createSection('extended', items, t)];
}

function buildVendorSections({ lateVendors }, { t, vendorId }) {
  const lateJobs = lateVendors.find((vendor) => vendor.vendorId === vendorId)?.lateJobs ?? [];
  const delays = lateJobs.map(({ result, daysLate }) => ({ turn: result.turn, daysLate }));
  return [createSection('lateJobs', listLateItems(delays, t), t)];
}

const BUILDERS_BY_TOPIC = {
  days: buildDaysSections,
  onTime: buildOnTimeSections,
  weeks: buildWeekSections,
  extensions: buildExtensionSections,
  vendor: buildVendorSections,
};

/**
 * Returns the `SectionedList` sections of the turns behind one figure.
 * @param {keyof typeof BUILDERS_BY_TOPIC} topic
 * @param {object} insights The result of `computeInsights`.
 * @param {{t: Function, formatDate: Function, vendorId?: string}} options
 */
export function buildTopicSections(topic, insights, options) {
  return BUILDERS_BY_TOPIC[topic](insights, options).filter(({ items }) => items.length > 0);
}
