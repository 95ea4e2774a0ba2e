import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createLocalizer } from '@/i18n/localizer';
import { resolveDecimalMark, resolveLanguage } from '@/i18n/resolveLocale';
import type { Settings } from '@/logic/settings';

import { LocalizerContext } from './appContext';

export function LocalizerProvider({
  settings,
  children,
}: PropsWithChildren<{ settings: Settings }>) {
  const deviceLocales = useLocales();
  const language = resolveLanguage(settings.language, deviceLocales);
  const decimalMark = resolveDecimalMark(language, settings.currency, deviceLocales);
  const localizer = useMemo(() => createLocalizer(language, decimalMark), [language, decimalMark]);
  return (
    <I18nextProvider i18n={localizer.i18n}>
      <LocalizerContext value={localizer}>{children}</LocalizerContext>
    </I18nextProvider>
  );
}
