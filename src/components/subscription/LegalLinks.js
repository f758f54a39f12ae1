import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { Icon, ListRow, RowGroup } from '../common';

function listConfiguredLinks() {
  return [
    { name: 'terms', icon: 'document-text-outline', url: process.env.EXPO_PUBLIC_TERMS_URL },
    { name: 'privacy', icon: 'shield-checkmark-outline', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  ].filter(({ url }) => url);
}

/** The links that store review requires beside a subscription offer. */
export function LegalLinks() {
  const { t } = useTranslation();
  const showToast = useToast();
  const links = listConfiguredLinks();
  if (links.length === 0) return null;

  function openLink(url) {
    Linking.openURL(url).catch(() => showToast(t('subscription:links.failed', { url })));
  }

  return (
    <RowGroup>
      {links.map(({ name, icon, url }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`subscription:links.${name}`)}
          trailing={<Icon name="open-outline" size={20} color="mutedText" />}
          onPress={() => openLink(url)}
        />
      ))}
    </RowGroup>
  );
}
