import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

/** Replaces a screen whose record was deleted or is no longer visible to the member. */
export function MissingRecordScreen({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      actions={<Button label={t('common:goBack')} onPress={() => navigation.goBack()} />}
    >
      <ScrollContent isRefreshable>
        <EmptyState
          icon="eye-off"
          tone="neutral"
          title={t('common:missingRecord.title')}
          message={t('common:missingRecord.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
