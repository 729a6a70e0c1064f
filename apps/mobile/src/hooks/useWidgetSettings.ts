import type { WidgetSettings } from '@sunny/widget';
import { useMemo } from 'react';
import { useLanguage } from '../contexts/LanguageContext';
import { useAppSelector } from '../store/hooks';

/** What the widget is told, and so also what its preview goes by. */
export function useWidgetSettings(): WidgetSettings {
  const language = useLanguage();
  const distanceUnit = useAppSelector((state) => state.settings.distanceUnit);
  const location = useAppSelector((state) => state.settings.lastKnownLocation);
  return useMemo(() => ({ language, distanceUnit, location }), [language, distanceUnit, location]);
}
