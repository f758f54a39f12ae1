import { groupBy } from '../core/groupBy.js';
import { addDays } from '../core/index.js';
import { getTurnResult } from './getTurnResult.js';

const DAYS_PER_WEEK = 7;

function getMedian(values) {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

function summarizeResults(results) {
  if (results.length === 0) return { results, medianDays: null, onTimePercent: null };
  const onTimeCount = results.filter(({ daysLate }) => daysLate === 0).length;
  return {
    results,
    medianDays: getMedian(results.map(({ dayCount }) => dayCount)),
    onTimePercent: Math.round((100 * onTimeCount) / results.length),
  };
}

/** Returns the Monday on or before `date`. */
function getWeekStart(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Returns every week from that of the first result to the current one, including empty weeks. */
function summarizeWeeks(results, currentDates) {
  const finishedDates = [...new Set(results.map(({ finishedDate }) => finishedDate))];
  const weekStartsByDate = new Map(finishedDates.map((date) => [date, getWeekStart(date)]));
  const resultsByWeek = groupBy(results, ({ finishedDate }) => weekStartsByDate.get(finishedDate));
  const dates = [...resultsByWeek.keys(), ...currentDates.map(getWeekStart)].sort();
  const weeks = [];
  for (let date = dates[0]; date <= dates[dates.length - 1]; date = addDays(date, DAYS_PER_WEEK)) {
    weeks.push({ startDate: date, ...summarizeResults(resultsByWeek.get(date) ?? []) });
  }
  return weeks;
}

function summarizeExtensions(results) {
  const getDayCount = ({ turn }) => turn.outcome.extensionDayCount;
  return {
    results: results.filter((result) => getDayCount(result) > 0),
    dayCount: results.reduce((sum, result) => sum + getDayCount(result), 0),
  };
}

/** Only a completed job with a scheduled date counts. The vendor with most late jobs is first. */
function listLateVendors(results) {
  const vendorsById = new Map();
  for (const result of results) {
    for (const { vendorId, trade, daysLate } of result.turn.outcome.vendorJobs) {
      if (!vendorsById.has(vendorId))
        vendorsById.set(vendorId, { vendorId, jobCount: 0, lateJobs: [] });
      const vendor = vendorsById.get(vendorId);
      if (daysLate !== null) vendor.jobCount += 1;
      if (daysLate > 0) vendor.lateJobs.push({ trade, daysLate, result });
    }
  }
  return [...vendorsById.values()]
    .filter(({ lateJobs }) => lateJobs.length > 0)
    .sort((a, b) => b.lateJobs.length - a.lateJobs.length || a.jobCount - b.jobCount);
}

/**
 * Returns the figures of the turns that became ready in a period, each with the results behind it.
 * It reads no child rows, so the summaries of closed turns suffice.
 * @param {object} input
 * @param {object[]} input.turns
 * @param {object[]} input.properties The properties to include.
 * @param {number} input.periodDays The period ends with, and includes, today at each property.
 * @param {Record<string, string>} input.todayByPropertyId
 */
export function computeInsights({ turns, properties, periodDays, todayByPropertyId }) {
  const readyTurns = turns.filter(({ phase }) => phase === 'ready');
  const turnsByPropertyId = groupBy(readyTurns, ({ propertyId }) => propertyId);

  const propertySummaries = properties
    .map((property) => {
      const startDate = addDays(todayByPropertyId[property.id], 1 - periodDays);
      const results = (turnsByPropertyId.get(property.id) ?? [])
        .map((turn) => getTurnResult(turn, property))
        .filter(({ finishedDate }) => finishedDate >= startDate);
      return { property, ...summarizeResults(results) };
    })
    .filter(({ results }) => results.length > 0)
    .sort((a, b) => a.property.name.localeCompare(b.property.name));

  const results = propertySummaries.flatMap((summary) => summary.results);
  return {
    ...summarizeResults(results),
    properties: propertySummaries,
    weeks: summarizeWeeks(
      results,
      propertySummaries.map(({ property }) => todayByPropertyId[property.id]),
    ),
    extensions: summarizeExtensions(results),
    lateVendors: listLateVendors(results),
  };
}
