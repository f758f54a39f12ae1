import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../common';

/** Discard and Retry for one or more rejected changes. Both handlers receive `changes`. */
export function RejectionButtons({ changes, onDiscard, onRetry }) {
  const { t } = useTranslation();
  const count = changes.length;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('pending:discard', { count })}
        onPress={() => onDiscard(changes)}
      />
      <Button
        variant="tinted"
        label={t('pending:retry', { count })}
        onPress={() => onRetry(changes)}
      />
    </ButtonRow>
  );
}
