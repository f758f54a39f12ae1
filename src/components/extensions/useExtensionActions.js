import {
  canWorkOnTurn,
  isRequestSuperseded,
  isTurnClosed,
  listAllowedDecisions,
} from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useWritePermission } from '../../hooks/usePermission';
import { useSync } from '../../hooks/useServices';
import { selectMember } from '../../store/slices/workspaceSelectors';
import { SPACING } from '../../theme';
import { Button, ConfirmSheet } from '../common';
import { DecisionSheet } from './DecisionSheet';
import { RequestExtensionSheet } from './RequestExtensionSheet';

const PRIMARY_COMMANDS = ['request', 'approve'];

/** @returns {('request'|'withdraw'|'approve'|'reject'|'escalate')[]} */
function useAllowedCommands(turn, openRequest) {
  const member = useSelector(selectMember);
  const canRequest = useWritePermission('requestExtension') && canWorkOnTurn(member, turn);
  const canDecide = useWritePermission('decideExtension');

  if (isTurnClosed(turn)) return [];
  if (canRequest) return [openRequest ? 'withdraw' : 'request'];
  if (!canDecide || !openRequest) return [];
  return listAllowedDecisions(member, openRequest).filter(
    (decision) => decision !== 'approve' || !isRequestSuperseded(turn, openRequest),
  );
}

function CommandSheet({ command, turn, request, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();

  if (command === 'request') return <RequestExtensionSheet turn={turn} onClose={onClose} />;
  if (command === 'withdraw') {
    const args = { turnId: turn.id, requestId: request.id };
    return (
      <ConfirmSheet
        title={t('extensions:withdraw.title')}
        message={t('extensions:withdraw.message')}
        confirmLabel={t('extensions:withdraw.submit')}
        onConfirm={() => sync.submitActions([{ type: 'withdrawExtension', args }])}
        onClose={onClose}
      />
    );
  }
  return <DecisionSheet turn={turn} request={request} decision={command} onClose={onClose} />;
}

/**
 * Returns the member's `commands` on the Extension tab, their `buttons`, and the open `sheet`.
 * The sheet keeps its request, so a typed note survives another member's decision.
 */
export function useExtensionActions(turn, openRequest) {
  const { t } = useTranslation();
  const commands = useAllowedCommands(turn, openRequest);
  const [selection, setSelection] = useState(null);

  return {
    commands,
    buttons: commands.map((command) => (
      <Button
        key={command}
        variant={PRIMARY_COMMANDS.includes(command) ? 'primary' : 'secondary'}
        label={t(`extensions:${command}.button`)}
        style={styles.button}
        onPress={() => setSelection({ command, request: openRequest })}
      />
    )),
    sheet: selection && (
      <CommandSheet {...selection} turn={turn} onClose={() => setSelection(null)} />
    ),
  };
}

const styles = StyleSheet.create({
  // Three decisions fit in one row at a width of 320 pt.
  button: { paddingHorizontal: SPACING.small },
});
