import { createTurnState } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  FirstSyncState,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { ExportButton } from '../../components/exporting/ExportButton';
import { InsightFigures } from '../../components/insights/InsightFigures';
import { InsightFilterSheet } from '../../components/insights/InsightFilterSheet';
import { useInsights } from '../../components/insights/useInsights';
import { selectHasSynced } from '../../store/slices/replicaSlice';

const DEFAULT_FILTERS = { periodDays: 90, propertyId: null };

export function InsightsScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);
  const hasSynced = useSelector(selectHasSynced);
  const { insights, filterDescription } = useInsights(filters);
  const hasResults = insights.results.length > 0;

  const openFilters = () => setIsFiltering(true);
  const openTurns = (params) => navigation.navigate('InsightTurns', { ...filters, ...params });

  const header = (
    <ScreenHeader title={t('insights:title')} subtitle={filterDescription}>
      <IconButton icon="options-outline" label={t('insights:filters')} onPress={openFilters} />
    </ScreenHeader>
  );
  const actions = hasResults && (
    <ExportButton
      turnStates={insights.results.map(({ turn }) => createTurnState(turn))}
      title={`${t('insights:title')} ${filterDescription}`}
    />
  );
  const emptyState = hasSynced ? (
    <EmptyState
      icon="stats-chart"
      title={t('insights:empty.title')}
      message={t('insights:empty.message')}
      actionLabel={t('insights:empty.action')}
      onAction={openFilters}
    />
  ) : (
    <FirstSyncState />
  );

  return (
    <Screen header={header} actions={actions}>
      <ScrollContent isRefreshable>
        {hasResults ? <InsightFigures insights={insights} onOpenTurns={openTurns} /> : emptyState}
      </ScrollContent>
      {isFiltering && (
        <InsightFilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
