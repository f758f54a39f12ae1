import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { updateAccount } from '../../services/api/accountApi';
import { selectIsOffline } from '../../store/slices/syncSlice';

/** Keeps the account's `locale`, the language of its e-mails, equal to the app's language. A failure is retried on reconnect. */
export function useLocaleUpload() {
  const locale = useTranslation().i18n.language;
  const { sessionManager } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const savedLocaleRef = useRef(null);

  useEffect(() => {
    if (isOffline || savedLocaleRef.current === locale) return;
    savedLocaleRef.current = locale;
    updateAccount(sessionManager.sendRequest, { locale }).catch(() => {
      savedLocaleRef.current = null;
    });
  }, [isOffline, locale, sessionManager]);
}
