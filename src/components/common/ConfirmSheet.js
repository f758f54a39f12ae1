import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/**
 * Asks before an action. The sheet closes once `onConfirm` resolves, and shows an error that it throws.
 * @param {{title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean, onConfirm: () => unknown, onClose: () => void}} props
 */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: {},
    async onSubmit() {
      await onConfirm();
      onClose();
    },
  });
  const actions = (
    <>
      <Button variant="secondary" label={cancelLabel ?? t('common:cancel')} onPress={onClose} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet title={title} message={message} actions={actions} onClose={onClose}>
      {children}
      <Notice message={form.formError} />
    </Sheet>
  );
}
