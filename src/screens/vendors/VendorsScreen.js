import { TRADES } from '@keyturn/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  ConfirmSheet,
  EmptyState,
  FloatingButton,
  Screen,
  ScreenHeader,
  SectionedList,
  SummaryRow,
} from '../../components/common';
import { VendorFormSheet } from '../../components/vendors/VendorFormSheet';
import { VendorMenuSheet } from '../../components/vendors/VendorMenuSheet';
import { TRADE_ICONS } from '../../config/appearance';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useWritePermission } from '../../hooks/usePermission';
import { useSync } from '../../hooks/useServices';
import { selectDirectoryEntries } from '../../store/slices/vendorSelectors';

function VendorRow({ vendor, onPress }) {
  const { t } = useTranslation();
  const stallLabel =
    vendor.stallCount > 0 && t('vendors:stall.count', { count: vendor.stallCount });
  return (
    <SummaryRow
      icon={TRADE_ICONS[vendor.trade]}
      title={vendor.name}
      subtitle={vendor.phone || vendor.contactEmail || t('vendors:directory.noContact')}
      detail={vendor.openJobCount > 0 && t('vendors:openJobs', { count: vendor.openJobCount })}
      badge={stallLabel && <Badge tone="danger" icon="warning" label={stallLabel} />}
      statusLabel={stallLabel}
      onPress={onPress}
    />
  );
}

function RemoveVendorSheet({ vendor, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();
  return (
    <ConfirmSheet
      title={t('vendors:removeTitle', { name: vendor.name })}
      message={t('vendors:directory.removeMessage', { count: vendor.openJobCount })}
      confirmLabel={t('vendors:remove')}
      onConfirm={() =>
        sync.submitActions([{ type: 'deleteVendor', args: { vendorId: vendor.id } }])
      }
      onClose={onClose}
    />
  );
}

/** The vendor directory, grouped by trade. */
export function VendorsScreen({ navigation }) {
  const { t } = useTranslation();
  const vendors = useFocusedSelector(selectDirectoryEntries);
  const canManage = useWritePermission('manageVendors');
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const sections = useMemo(
    () =>
      TRADES.map((trade) => ({
        title: t(`common:trades.${trade}`),
        items: vendors.filter((vendor) => vendor.trade === trade),
      })).filter(({ items }) => items.length > 0),
    [vendors, t],
  );

  const addButton = (
    <FloatingButton
      icon="add"
      label={t('vendors:fields.vendor')}
      accessibilityLabel={t('vendors:directory.add')}
      onPress={() => setSheet({ name: 'form' })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('vendors:directory.title')} />}
      floatingAction={canManage && addButton}
    >
      <SectionedList
        sections={sections}
        renderRow={(vendor) => (
          <VendorRow vendor={vendor} onPress={() => setSheet({ name: 'menu', vendor })} />
        )}
        emptyState={
          <EmptyState
            icon="people"
            title={t('vendors:directory.emptyTitle')}
            message={t('vendors:directory.emptyMessage')}
          />
        }
      />
      {sheet?.name === 'menu' && (
        <VendorMenuSheet
          vendor={sheet.vendor}
          canManage={canManage}
          onShowSchedule={() => navigation.navigate('Schedule', { vendorId: sheet.vendor.id })}
          onEdit={() => setSheet({ ...sheet, name: 'form' })}
          onRemove={() => setSheet({ ...sheet, name: 'remove' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'form' && <VendorFormSheet vendor={sheet.vendor} onClose={closeSheet} />}
      {sheet?.name === 'remove' && <RemoveVendorSheet vendor={sheet.vendor} onClose={closeSheet} />}
    </Screen>
  );
}
