import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { sendLanguage } from 'src/account/language';
import { TRANSLATIONS } from 'src/i18n';
import { languageStore, refreshLanguage } from 'src/stores/language';
import { type Lettering, letteringFor, useTextScale } from 'src/theme';
import { useRepeat } from './useRepeat';
import { useAccountId } from './useSession';

export const useLanguage = () => useStore(languageStore, state => state.shown);

/**
 * At the system's text size, and suited to the script of the app's language and
 * that of `text`, which a customer may have typed. It is enlarged here because
 * Android holds only the letters to a limit, and lets their lines grow on.
 */
export function useLettering(size: Lettering, text = '', mostScale?: number) {
  const style = letteringFor(TRANSLATIONS[useLanguage()].name + text)[size];
  const scale = useTextScale(mostScale);
  return {
    ...style,
    fontSize: style.fontSize * scale,
    lineHeight: Math.ceil(style.lineHeight * scale),
  };
}

/** Android changes an app's language without restarting its JavaScript. */
export function usePhoneLanguage() {
  useEffect(() => {
    refreshLanguage();
    const watch = AppState.addEventListener('change', refreshLanguage);
    return () => watch.remove();
  }, []);
}

export function useAccountLanguage() {
  const { chosen, shown } = useStore(languageStore);
  useRepeat(sendLanguage, MINUTE_MS, [useAccountId(), chosen, shown].join());
}
