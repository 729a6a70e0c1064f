import type { Language } from '@sunny/terraces';

/** Tells screen readers the language of the page. Only the web has a page to tell it of. */
export const declareLanguage: (language: Language) => void = () => {};
