export type DistanceUnit = 'm' | 'km';
export type Language = 'en' | 'nl';

// Written out because Intl is incomplete on some phones.
const MARKS = { en: { decimal: '.', thousands: ',' }, nl: { decimal: ',', thousands: '.' } };

/** "350 m", "1250 m" and "35,120 m", or "0.35 km", "1.3 km" and "120 km". */
export function formatDistance(distanceM: number, unit: DistanceUnit, language: Language): string {
  const { decimal, thousands } = MARKS[language];
  if (unit === 'm') {
    const digits = String(Math.round(distanceM));
    return `${digits.length > 4 ? digits.replace(/\B(?=(\d{3})+$)/g, thousands) : digits} m`;
  }
  const decimals = distanceM < 995 ? 2 : distanceM < 99_950 ? 1 : 0;
  const stepM = 1000 / 10 ** decimals;
  const kilometres = (Math.round(distanceM / stepM) * stepM) / 1000;
  return `${kilometres.toFixed(decimals).replace('.', decimal)} km`;
}
