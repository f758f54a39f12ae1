import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../../hooks/useToast';

/**
 * Returns Call, Text and E-mail, as far as `vendor` has a phone number and an address.
 * @returns {{label: string, accessibilityLabel: string, description: string, icon: string, onPress: () => void}[]}
 */
export function useContactMethods({ name, phone, contactEmail }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const dialString = phone.replace(/[^\d+]/g, '');

  return [
    { method: 'call', icon: 'call-outline', address: phone, url: `tel:${dialString}` },
    { method: 'text', icon: 'chatbubble-outline', address: phone, url: `sms:${dialString}` },
    {
      method: 'email',
      icon: 'mail-outline',
      address: contactEmail,
      url: `mailto:${encodeURI(contactEmail)}`,
    },
  ]
    .filter(({ address }) => address)
    .map(({ method, icon, address, url }) => ({
      icon,
      label: t(`vendors:contact.${method}`),
      accessibilityLabel: t(`vendors:contact.${method}Vendor`, { name }),
      description: address,
      onPress: () =>
        Linking.openURL(url).catch(() => showToast(t('vendors:contact.failed', { address }))),
    }));
}
