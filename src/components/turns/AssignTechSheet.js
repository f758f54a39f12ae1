import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { OptionSheet } from '../common';
import { useTechOptions } from './useTechOptions';

export function AssignTechSheet({ turn, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();
  const options = useTechOptions(turn.propertyId);

  async function assignTech(techId) {
    if (techId === turn.techId) return;
    const isSaved = await runAction('updateTurn', { turnId: turn.id, fields: { techId } });
    const name = options.find(({ value }) => value === techId).label;
    if (isSaved) showToast(t(techId ? 'turns:tech.assigned' : 'turns:tech.removed', { name }));
  }

  return (
    <OptionSheet
      title={t('turns:menu.assignTech')}
      message={options.length === 1 ? t('turns:tech.noTechs') : undefined}
      options={options}
      selectedValue={turn.techId}
      onSelect={assignTech}
      onClose={onClose}
    />
  );
}
