import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { translateError } from '../../i18n/translateError';
import { selectIsOffline } from '../../store/slices/syncSlice';
import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  RowGroup,
  ScreenBody,
  ScrollContent,
} from '../common';
import { ImportActions } from './ImportActions';

const ICONS_BY_TOPIC = {
  moveOuts: 'exit-outline',
  laterFiles: 'calendar-outline',
  privacy: 'lock-closed-outline',
};

/** What the Import screen shows until a file has been read. */
export function ImportStart({ importFile: { isReading, error, chooseFile } }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);

  const actions = (
    <ImportActions errorMessage={error && translateError(t, error)}>
      <Button
        icon="document-outline"
        label={t(isReading ? 'imports:reading' : 'imports:chooseFile')}
        isLoading={isReading}
        onPress={chooseFile}
      />
    </ImportActions>
  );

  return (
    <ScreenBody actions={actions}>
      <ScrollContent>
        {isOffline && <Notice tone="warning" icon="cloud-offline" message={t('imports:offline')} />}
        <EmptyState
          icon="document-text"
          title={t('imports:start.title')}
          message={t('imports:start.message')}
        />
        <RowGroup>
          {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`imports:start.${topic}.title`)}
              subtitle={t(`imports:start.${topic}.message`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </ScreenBody>
  );
}
