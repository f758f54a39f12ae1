import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common';

/** The Item button beside `primaryAction`. On a narrow screen the primary label wraps, so the bar stays one row high. */
export function PunchActions({ primaryAction, onAddItem }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        isCompact={Boolean(primaryAction)}
        variant="secondary"
        icon="add"
        label={t('punch:add.button')}
        accessibilityLabel={t('punch:add.title')}
        onPress={onAddItem}
      />
      {primaryAction && <View style={styles.primary}>{primaryAction}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  primary: { flex: 1, minWidth: 160 },
});
