import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useWritePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectAssignedTurns, selectReplacementTechs } from '../../store/slices/teamSelectors';
import { Avatar, ConfirmSheet, Field, Notice, OptionRow, RowGroup } from '../common';

function ReplacementField({ turnCount, replacements, selectedTechId, onSelect }) {
  const { t } = useTranslation();
  return (
    <Field label={t('team:remove.reassign', { count: turnCount })}>
      <RowGroup>
        {replacements.map(({ tech, turns }) => (
          <OptionRow
            key={tech.id}
            leading={<Avatar name={tech.name} size={44} />}
            title={tech.name}
            subtitle={
              turns.length < turnCount
                ? t('team:remove.partial', { takenCount: turns.length, turnCount })
                : undefined
            }
            isSelected={tech.id === selectedTechId}
            onPress={() => onSelect(tech.id)}
          />
        ))}
        <OptionRow
          icon="person-remove-outline"
          title={t('team:remove.leaveUnassigned')}
          isSelected={selectedTechId === null}
          onPress={() => onSelect(null)}
        />
      </RowGroup>
    </Field>
  );
}

/** Confirms a removal and, for a tech with active turns, asks who takes them. */
export function RemoveMemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { teamService } = useServices();
  const showToast = useToast();
  const turnCount = useSelector((state) => selectAssignedTurns(state, member.id).length);
  const replacements = useSelector((state) => selectReplacementTechs(state, member.id));
  const canReassign = useWritePermission('editTurn') && replacements.length > 0;
  const [selectedTechId, setSelectedTechId] = useState(null);

  async function removeMember() {
    await teamService.removeMember(
      member.id,
      replacements.find(({ tech }) => tech.id === selectedTechId),
    );
    showToast(t('team:remove.done', { name: member.name }));
  }

  return (
    <ConfirmSheet
      title={t('team:remove.title', { name: member.name })}
      message={t('team:remove.message')}
      confirmLabel={t('team:remove.confirm')}
      onConfirm={removeMember}
      onClose={onClose}
    >
      {canReassign && (
        <ReplacementField
          turnCount={turnCount}
          replacements={replacements}
          selectedTechId={selectedTechId}
          onSelect={setSelectedTechId}
        />
      )}
      {!canReassign && turnCount > 0 && (
        <Notice tone="warning" message={t('team:unassignedWarning', { count: turnCount })} />
      )}
    </ConfirmSheet>
  );
}
