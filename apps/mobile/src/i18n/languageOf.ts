import type { Language } from '@sunny/terraces';

/** The first of the device's languages that the app speaks, else English. */
export function languageOf(locales: readonly { languageCode: string | null }[]): Language {
  const codes = locales.map((locale) => locale.languageCode);
  return codes.find((code) => code === 'nl' || code === 'en') ?? 'en';
}
