const en = {
  title: 'Nearest sunny terrace',
  description: 'The nearest terrace in the sun, and how long the sun stays.',
  heading: 'Sunny near you',
  sunUntil: (time: string) => `sun until ${time}`,
  none: 'No sunny terrace nearby',
  noData: 'No terrace data here yet',
  noLocation: 'Open the app to allow location',
  unavailable: 'Open the app to refresh',
  short: { none: 'No sun', noLocation: 'Open app', unavailable: 'Open app' },
  unconfirmed: 'not confirmed',
  estimated: 'position estimated',
  demo: 'Made-up data',
  shortDemo: 'Demo',
  locationHoursOld: (hours: number) => `Location ${hours}+ h old`,
  locationDaysOld: (days: number) => `Location ${days}+ ${days === 1 ? 'day' : 'days'} old`,
  asOf: (time: string) => `as of ${time}`,
  homeScreen: 'Home screen',
  lockScreen: 'Lock screen',
};

const nl: typeof en = {
  title: 'Dichtstbijzijnde zonnige terras',
  description: 'Het dichtstbijzijnde terras in de zon, en hoe lang de zon er blijft.',
  heading: 'Zon in de buurt',
  sunUntil: (time) => `zon tot ${time}`,
  none: 'Geen zonnig terras in de buurt',
  noData: 'Hier zijn nog geen terrasgegevens',
  noLocation: 'Open de app om locatie toe te staan',
  unavailable: 'Open de app om te vernieuwen',
  short: { none: 'Geen zon', noLocation: 'Open app', unavailable: 'Open app' },
  unconfirmed: 'niet bevestigd',
  estimated: 'positie geschat',
  demo: 'Verzonnen gegevens',
  shortDemo: 'Demo',
  locationHoursOld: (hours) => `Locatie ${hours}+ u oud`,
  locationDaysOld: (days) => `Locatie ${days}+ ${days === 1 ? 'dag' : 'dagen'} oud`,
  asOf: (time) => `stand van ${time}`,
  homeScreen: 'Beginscherm',
  lockScreen: 'Toegangsscherm',
};

/** Every word that the widgets show, on every platform. */
export const wording = { en, nl };
