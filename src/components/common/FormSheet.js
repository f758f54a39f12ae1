import { useState } from 'react';
import { Button } from './Button';
import { DiscardSheet } from './DiscardGuard';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/**
 * A `Sheet` for a `useAppForm` form, with a pinned submit button. It asks before it discards edits.
 * The form's `onSubmit` closes the sheet.
 */
export function FormSheet({
  form,
  submitLabel,
  submitIcon,
  submitVariant,
  onClose,
  children,
  ...sheetProps
}) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        canSwipeToClose={!form.hasUnsavedEdits}
        actions={
          <Button
            label={submitLabel}
            icon={submitIcon}
            variant={submitVariant}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        }
        onClose={form.hasUnsavedEdits ? () => setIsConfirmingDiscard(true) : onClose}
      >
        {children}
        <Notice message={form.formError} />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
