import { DECISION_FIELDS } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormat } from '../../hooks/useFormat';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { FormSheet, TextField } from '../common';
import { MoveInWarning } from './MoveInWarning';

/** @param {{turn: object, request: object, decision: 'approve'|'reject'|'escalate'}} props */
export function DecisionSheet({ turn, request, decision, onClose }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const sync = useSync();
  const showToast = useToast();
  const dates = {
    readyDate: formatWeekdayDate(turn.readyDate),
    proposedDate: formatWeekdayDate(request.proposedDate),
  };
  const form = useAppForm({
    defaultValues: { note: '' },
    parsers: DECISION_FIELDS,
    async onSubmit({ note }) {
      const args = { turnId: turn.id, requestId: request.id, decision, note };
      await sync.submitActions([{ type: 'decideExtension', args }]);
      showToast(t(`extensions:${decision}.saved`, dates));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`extensions:${decision}.title`)}
      message={t(`extensions:${decision}.message`, dates)}
      submitLabel={t(`extensions:${decision}.submit`)}
      submitVariant={decision === 'reject' ? 'danger' : 'primary'}
      onClose={onClose}
    >
      {decision === 'approve' && <MoveInWarning turn={turn} proposedDate={request.proposedDate} />}
      <TextField
        multiline
        form={form}
        name="note"
        label={t('extensions:note')}
        placeholder={t(`extensions:${decision}.notePlaceholder`)}
      />
    </FormSheet>
  );
}
