import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../common';

/** Asks before a turn with no final inspection becomes ready. */
export function NoInspectionSheet({ turn, onConfirm, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openInspections() {
    onClose();
    navigation.navigate('TurnInspections', { turnId: turn.id });
  }

  return (
    <Sheet
      title={t('turns:noInspection.title')}
      message={t('turns:noInspection.message', { unit: turn.unit })}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('turns:noInspection.inspect')}
            onPress={openInspections}
          />
          <Button label={t('turns:noInspection.confirm')} onPress={onConfirm} />
        </>
      }
      onClose={onClose}
    />
  );
}
