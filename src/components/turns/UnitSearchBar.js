import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { SPACING } from '../../theme';
import { IconButton, TextBox } from '../common';

/** Replaces a tab's header during a search. Android's back button closes it. */
export function UnitSearchBar({ query, onChange, onClose }) {
  const { t } = useTranslation();
  useAndroidBackButton(onClose);

  return (
    <View style={styles.bar}>
      <TextBox
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        icon="search-outline"
        label={t('board:search.label')}
        placeholder={t('board:search.label')}
        value={query}
        style={styles.box}
        onChangeText={onChange}
      />
      <IconButton icon="close" label={t('board:search.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.tiny,
    paddingVertical: 6,
  },
  box: { flex: 1 },
});
