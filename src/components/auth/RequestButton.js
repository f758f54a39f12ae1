import { useAppForm } from '../../hooks/useAppForm';
import { Button, Notice } from '../common';

/** A button that shows progress while `onPress` runs, and below it an error that `onPress` throws. */
export function RequestButton({ onPress, ...buttonProps }) {
  const form = useAppForm({ defaultValues: {}, onSubmit: () => onPress() });
  return (
    <>
      <Button
        isCompact
        variant="tinted"
        isLoading={form.isSubmitting}
        onPress={form.submit}
        {...buttonProps}
      />
      <Notice message={form.formError} />
    </>
  );
}
