import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectVendorsById } from '../../store/slices/workspaceSelectors';
import { Button, ListRow, RowGroup, Sheet } from '../common';
import { describeBlockers } from './describeBlockers';

/** Lists what keeps a turn from ready. `turnState` has at least one blocker. */
export function BlockersSheet({ turnState, onClose }) {
  const { turn } = turnState;
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const navigation = useNavigation();
  const vendorsById = useSelector(selectVendorsById);
  const blockers = describeBlockers(turnState, { t, formatList, vendorsById });

  function openFix({ route }) {
    onClose();
    navigation.navigate(route.name, { turnId: turn.id, ...route.params });
  }

  return (
    <Sheet
      title={t('turns:blockers.title', { unit: turn.unit })}
      message={t('turns:blockers.message', { count: blockers.length })}
      actions={<Button label={blockers[0].fixLabel} onPress={() => openFix(blockers[0])} />}
      onClose={onClose}
    >
      <RowGroup>
        {blockers.map((blocker) => (
          <ListRow
            key={blocker.id}
            icon={blocker.icon}
            tone={blocker.tone}
            title={blocker.title}
            subtitle={blocker.subtitle}
            onPress={() => openFix(blocker)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
