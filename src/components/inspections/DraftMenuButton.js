import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { ConfirmSheet, IconButton, MenuSheet } from '../common';

export function DraftMenuButton({ inspection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const [openSheet, setOpenSheet] = useState(null);
  const { id: inspectionId, turnId, kind } = inspection;
  const closeSheet = () => setOpenSheet(null);

  async function discardDraft() {
    await sync.submitActions([{ type: 'discardInspection', args: { turnId, inspectionId } }]);
    navigation.goBack();
  }

  const menuItems = [
    {
      icon: 'key-outline',
      label: t('report:openTurn'),
      onPress: () => navigation.navigate('TurnDetail', { turnId }, { pop: true }),
    },
    {
      icon: 'trash-outline',
      label: t('inspections:discard.menu'),
      isDestructive: true,
      onPress: () => setOpenSheet('discard'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={t(`common:inspectionKinds.${kind}`)}
          items={menuItems}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'discard' && (
        <ConfirmSheet
          title={t('inspections:discard.title')}
          message={t('inspections:discard.message')}
          confirmLabel={t('inspections:discard.confirm')}
          onConfirm={discardDraft}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
