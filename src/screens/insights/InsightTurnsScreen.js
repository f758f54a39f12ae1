import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, Screen, ScreenHeader, SectionedList } from '../../components/common';
import { ClosedTurnRow } from '../../components/history/ClosedTurnRow';
import { buildTopicSections } from '../../components/insights/buildTopicSections';
import { useInsights } from '../../components/insights/useInsights';
import { useFormat } from '../../hooks/useFormat';
import { selectVendorsById } from '../../store/slices/workspaceSelectors';

function renderRow({ turn, figure, figureColor }) {
  return <ClosedTurnRow turn={turn} figure={figure} figureColor={figureColor} />;
}

/** Lists the turns behind one figure of Insights. */
export function InsightTurnsScreen({ navigation, route }) {
  const { topic, vendorId, periodDays, propertyId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const vendor = useSelector(selectVendorsById)[vendorId];
  const { insights, filterDescription } = useInsights({ periodDays, propertyId });
  const sections = useMemo(
    () => buildTopicSections(topic, insights, { t, formatDate, vendorId }),
    [topic, insights, t, formatDate, vendorId],
  );

  const title = topic === 'vendor' ? vendor?.name : t(`insights:topics.${topic}`);
  const emptyState = (
    <EmptyState
      icon="stats-chart"
      title={t('insights:noTurns')}
      actionLabel={t('common:goBack')}
      onAction={() => navigation.goBack()}
    />
  );
  return (
    <Screen header={<ScreenHeader title={title} subtitle={filterDescription} />}>
      <SectionedList sections={sections} renderRow={renderRow} emptyState={emptyState} />
    </Screen>
  );
}
