import { groupByArea, listReadyBlockers } from '@keyturn/domain';
import { TRADE_ICONS } from '../../config/appearance';

const MAX_NAME_COUNT = 3;

function summarizeNames(names, { t, formatList }) {
  if (names.length <= MAX_NAME_COUNT) return formatList(names);
  const shownNames = names.slice(0, MAX_NAME_COUNT - 1);
  const otherCount = names.length - shownNames.length;
  return formatList([...shownNames, t('turns:blockers.more', { otherCount })]);
}

const DESCRIBERS_BY_TYPE = {
  openPunchItems: (items, context) => [
    {
      id: 'openPunchItems',
      icon: 'checkmark-circle-outline',
      tone: 'warning',
      title: context.t('turns:blockers.openPunchItems', { count: items.length }),
      subtitle: summarizeNames(
        groupByArea(items).map(({ area }) => area),
        context,
      ),
      fixLabel: context.t('turns:blockers.goToPunch'),
      route: { name: 'TurnDetail', params: { tab: 'punch' } },
    },
  ],

  incompleteVendors: (assignments, { t, vendorsById }) =>
    assignments.map(({ id, trade, vendorId, status }) => ({
      id,
      icon: TRADE_ICONS[trade],
      tone: 'warning',
      title:
        trade === 'other'
          ? t('turns:blockers.incompleteJob')
          : t('turns:blockers.incompleteTrade', { trade: t(`common:trades.${trade}`) }),
      subtitle: `${vendorsById[vendorId].name} · ${t(`common:vendorStatuses.${status}`)}`,
      fixLabel: t('turns:blockers.goToVendors'),
      route: { name: 'TurnDetail', params: { tab: 'vendors' } },
    })),

  failedResults: (results, context) => [
    {
      id: 'failedResults',
      icon: 'clipboard-outline',
      tone: 'danger',
      title: context.t('turns:blockers.failedResults', { count: results.length }),
      subtitle: summarizeNames(
        results.map(({ label }) => label),
        context,
      ),
      fixLabel: context.t('turns:blockers.goToInspections'),
      route: { name: 'TurnInspections' },
    },
  ],

  draftInspections: (inspections, { t }) =>
    inspections.map(({ id }) => ({
      id,
      icon: 'create-outline',
      tone: 'warning',
      title: t('turns:blockers.draftInspection'),
      subtitle: t('turns:blockers.draftInspectionHint'),
      fixLabel: t('turns:blockers.goToDraft'),
      route: { name: 'Inspection', params: { inspectionId: id } },
    })),
};

/**
 * Returns the translated texts of each ready blocker of the turn, with the route of its fix. The
 * route's `params` omit `turnId`.
 * @param {object} turnState
 * @param {{t: Function, formatList: Function, vendorsById: object}} context
 */
export function describeBlockers(turnState, context) {
  return listReadyBlockers(turnState).flatMap(({ type, rows }) =>
    DESCRIBERS_BY_TYPE[type](rows, context),
  );
}
