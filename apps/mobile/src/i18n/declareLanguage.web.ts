import type { Language } from '@sunny/terraces';

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
