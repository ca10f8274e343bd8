import { LOCALES, type Locale } from '@danchu/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

const STORAGE_KEY = 'danchu.language';

const isLocale = (code: string | null): code is Locale => LOCALES.some((known) => known === code);

const deviceLocale = (): Locale =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isLocale) ?? 'en';

const useLanguage = create(() => ({ locale: deviceLocale(), loaded: false }));

void AsyncStorage.getItem(STORAGE_KEY)
  .catch(() => null)
  .then((kept) => useLanguage.setState({ loaded: true, ...(isLocale(kept) && { locale: kept }) }));

export const useLocale = (): Locale => useLanguage(({ locale }) => locale);

/** False for the moment it takes to read a kept choice, so that no screen starts in the wrong language. */
export const useLocaleLoaded = (): boolean => useLanguage(({ loaded }) => loaded);

export const currentLocale = (): Locale => useLanguage.getState().locale;

export function setLocale(locale: Locale): void {
  useLanguage.setState({ locale });
  // If storage is full, the choice lasts until the app restarts.
  AsyncStorage.setItem(STORAGE_KEY, locale).catch(() => undefined);
}
