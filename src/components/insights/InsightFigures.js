import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, StatTile, StatTileRow } from '../common';
import { DelayRows } from './DelayRows';
import { WeeklyChart } from './WeeklyChart';

/** `onOpenTurns` receives the `InsightTurns` route params that identify the pressed figure. */
export function InsightFigures({ insights, onOpenTurns }) {
  const { t } = useTranslation();

  return (
    <>
      <StatTileRow>
        <StatTile
          tone="info"
          icon="speedometer"
          value={insights.medianDays}
          label={t('insights:medianDays')}
          onPress={() => onOpenTurns({ topic: 'days' })}
        />
        <StatTile
          tone="success"
          icon="checkmark-circle"
          value={`${insights.onTimePercent}%`}
          label={t('insights:onTimeRate')}
          onPress={() => onOpenTurns({ topic: 'onTime' })}
        />
      </StatTileRow>
      <WeeklyChart weeks={insights.weeks} onPress={() => onOpenTurns({ topic: 'weeks' })} />
      <Section
        title={t('insights:byProperty')}
        detail={t('insights:turnCount', { count: insights.results.length })}
      >
        <RowGroup>
          {insights.properties.map(({ property, medianDays, onTimePercent }) => (
            <ListRow
              key={property.id}
              icon="business-outline"
              title={property.name}
              subtitle={t('insights:propertySummary', {
                count: medianDays,
                percent: onTimePercent,
              })}
              onPress={() => onOpenTurns({ topic: 'onTime', propertyId: property.id })}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('insights:delays')}>
        <DelayRows insights={insights} onOpenTurns={onOpenTurns} />
      </Section>
    </>
  );
}
