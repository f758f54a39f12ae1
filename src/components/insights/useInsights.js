import { computeInsights } from '@keyturn/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectClosedTurnStates } from '../../store/slices/historySelectors';
import {
  selectPropertiesById,
  selectTodayByPropertyId,
} from '../../store/slices/workspaceSelectors';

/**
 * Returns the result of `computeInsights` and a description of the filters.
 * @param {{periodDays: number, propertyId: string|null}} filters
 */
export function useInsights({ periodDays, propertyId }) {
  const { t } = useTranslation();
  const turnStates = useFocusedSelector(selectClosedTurnStates);
  const propertiesById = useFocusedSelector(selectPropertiesById);
  const todayByPropertyId = useFocusedSelector(selectTodayByPropertyId);

  const insights = useMemo(
    () =>
      computeInsights({
        turns: turnStates.map(({ turn }) => turn),
        properties: Object.values(propertiesById).filter(
          ({ id }) => !propertyId || id === propertyId,
        ),
        periodDays,
        todayByPropertyId,
      }),
    [turnStates, propertiesById, propertyId, periodDays, todayByPropertyId],
  );
  const propertyName = propertiesById[propertyId]?.name ?? t('common:allProperties');
  return {
    insights,
    filterDescription: t('insights:filterDescription', {
      property: propertyName,
      period: t(`insights:periods.${periodDays}`),
    }),
  };
}
