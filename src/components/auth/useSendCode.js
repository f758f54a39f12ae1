import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { requestCode } from '../../services/api/authApi';

/** Returns `sendCode(email)`, which requests a one-time code in the current language. */
export function useSendCode() {
  const { i18n } = useTranslation();
  const { sendPublicRequest } = useServices();
  return (email) => requestCode(sendPublicRequest, { email, locale: i18n.language });
}
