import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../common';
import { useContactMethods } from './useContactMethods';

/** The commands for one vendor of the directory. */
export function VendorMenuSheet({ vendor, canManage, onShowSchedule, onEdit, onRemove, onClose }) {
  const { t } = useTranslation();
  const contactMethods = useContactMethods(vendor);
  return (
    <MenuSheet
      overline={t(`common:trades.${vendor.trade}`)}
      title={vendor.name}
      items={[
        ...contactMethods,
        {
          label: t('vendors:directory.showSchedule'),
          icon: 'calendar-outline',
          onPress: onShowSchedule,
        },
        canManage && {
          label: t('vendors:directory.edit'),
          icon: 'create-outline',
          onPress: onEdit,
        },
        canManage && {
          label: t('vendors:directory.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: onRemove,
        },
      ]}
      onClose={onClose}
    />
  );
}
