import { countResults } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { ProgressBar, Text } from '../common';
import { ResultBadge } from './ResultBadge';
import { TurnScreenHeader } from './TurnScreenHeader';

/** The title and progress of a draft. `items` come from `buildChecklistItems`; `children` are icon buttons. */
export function ChecklistHeader({ turn, kind, items, children }) {
  const { t } = useTranslation();
  const progress = {
    doneCount: items.filter((item) => !item.isOpen).length,
    totalCount: items.length,
  };
  const failCount = countResults(items).fail;
  return (
    <>
      <TurnScreenHeader title={t(`common:inspectionKinds.${kind}`)} turn={turn}>
        {children}
      </TurnScreenHeader>
      <View style={styles.progress}>
        <ProgressBar {...progress} />
        <Text variant="secondary" color="mutedText">
          {t('common:progress', progress)}
        </Text>
        {failCount > 0 && (
          <ResultBadge result="fail" label={t('inspections:failCount', { count: failCount })} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as a badge, so that the first failure does not shift the list.
  progress: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.medium,
  },
});
