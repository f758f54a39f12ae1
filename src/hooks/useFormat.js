import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../i18n/createFormatters';
import { useToday } from './useToday';

/** Returns the date, time and list formatters of the current language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const today = useToday();
  return useMemo(
    () => createFormatters({ t, language: i18n.language, today }),
    [t, i18n.language, today],
  );
}
