import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TRADE_ICONS } from '../../config/appearance';
import { selectVendorsById } from '../../store/slices/workspaceSelectors';
import { ListRow, RowGroup } from '../common';

/** The days that extensions added, and the vendors that finished late. */
export function DelayRows({ insights: { extensions, lateVendors }, onOpenTurns }) {
  const { t } = useTranslation();
  const vendorsById = useSelector(selectVendorsById);
  const hasExtensions = extensions.dayCount > 0;

  return (
    <RowGroup>
      {hasExtensions && (
        <ListRow
          icon="calendar-outline"
          tone="warning"
          title={t('insights:topics.extensions')}
          subtitle={t('insights:extensionSummary', {
            days: t('common:days', { count: extensions.dayCount }),
            count: extensions.results.length,
          })}
          onPress={() => onOpenTurns({ topic: 'extensions' })}
        />
      )}
      {lateVendors.map(({ vendorId, jobCount, lateJobs }) => (
        <ListRow
          key={vendorId}
          icon={TRADE_ICONS[lateJobs[0].trade]}
          tone="danger"
          title={vendorsById[vendorId]?.name}
          subtitle={t('insights:vendorSummary', { lateCount: lateJobs.length, count: jobCount })}
          onPress={() => onOpenTurns({ topic: 'vendor', vendorId })}
        />
      ))}
      {!hasExtensions && lateVendors.length === 0 && (
        <ListRow
          icon="checkmark-circle"
          tone="success"
          title={t('insights:noDelays.title')}
          subtitle={t('insights:noDelays.message')}
        />
      )}
    </RowGroup>
  );
}
