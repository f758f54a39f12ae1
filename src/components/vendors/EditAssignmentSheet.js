import { ASSIGNMENT_FIELDS } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { pickChangedFields } from '../../services/pickChangedFields';
import { FormSheet } from '../common';
import { VisitFields } from './VisitFields';

export function EditAssignmentSheet({ turn, assignment, vendorName, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();
  const [defaultValues] = useState({
    scheduledDate: assignment.scheduledDate,
    note: assignment.note,
  });
  const form = useAppForm({
    defaultValues,
    parsers: ASSIGNMENT_FIELDS,
    async onSubmit(values) {
      const fields = pickChangedFields(values, defaultValues);
      const args = { turnId: turn.id, assignmentId: assignment.id, fields };
      await sync.submitActions([{ type: 'updateVendorAssignment', args }]);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      overline={vendorName}
      title={t('vendors:assignment.edit')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <VisitFields form={form} turn={turn} />
    </FormSheet>
  );
}
