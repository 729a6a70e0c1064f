import { formatDuration, type SunState } from '@sunny/sun';

type Day = 'today' | 'tomorrow';

const states = { sunny: 'in the sun', shade: 'in the shade', night: 'the sun is down' };
const days = { today: 'Today', tomorrow: 'Tomorrow' };
const count = new Intl.NumberFormat('en-GB').format;
const terraces = (n: number) => (n === 1 ? '1 terrace' : `${count(n)} terraces`);

export const en = {
  locale: 'en-GB',
  appName: 'Sunny Terrace Finder',
  tabs: { label: 'Sections', map: 'Map', favourites: 'Favourites', settings: 'Settings' },
  actions: { back: 'Back', retry: 'Retry', dismiss: 'Dismiss', toMap: 'Back to the map' },
  categories: { bar: 'Bar', cafe: 'Café', restaurant: 'Restaurant' },

  app: {
    loading: 'Loading terraces',
    datasetFailed: 'The terraces could not be loaded',
    crashed: 'Something went wrong',
    crashedHint: 'Your favourites and settings are safe.',
    demo: 'Demo town: these terraces are made up',
    storage: {
      saveFailed: 'Changes could not be saved on this device. Free up some space to keep them.',
      loadFailed: 'Saved favourites and settings could not be read. Restart the app to try again.',
      setAside: 'Some saved data was unreadable and has been set aside. The rest is here.',
      newerVersion: 'Some saved data is from a newer version of the app. Update to see it.',
    },
  },

  time: {
    days,
    dayLabel: 'Day',
    now: 'Now',
    slider: 'Time of day',
    amsterdam: 'Amsterdam time',
    moment: (day: Day, time: string) => `${days[day]} at ${time}`,
    duration: (minutes: number) => formatDuration(minutes),
  },

  sun: {
    down: 'The sun is down',
    inSun: 'In the sun',
    inShade: 'In the shade',
    inSunUntil: (time: string) => `In the sun until ${time}`,
    inShadeUntil: (time: string) => `In the shade until ${time}`,
    until: {
      sun: (time: string) => `sun until ${time}`,
      shade: (time: string) => `shade until ${time}`,
    },
    left: (duration: string) => `${duration} left`,
    from: (time: string) => `Sun from ${time}`,
    noMore: { today: 'No more sun today', tomorrow: 'No more sun tomorrow' },
    none: 'No direct sun',
    interval: (span: string) => `Sun ${span}`,
    intervalTomorrow: (span: string) => `Tomorrow: sun ${span}`,
    noneSoon: 'No more sun today or tomorrow',
    compass: [
      'north',
      'north-east',
      'east',
      'south-east',
      'south',
      'south-west',
      'west',
      'north-west',
    ],
    stands: (direction: string, elevationDeg: number) =>
      `The sun is in the ${direction}, ${elevationDeg}° high`,
  },

  weather: {
    sky: { clear: 'mostly clear', partly: 'partly cloudy', cloudy: 'likely cloudy' },
    wind: (kmh: number) => `wind ${kmh} km/h`,
    rain: (percent: number) => `${percent}% rain`,
    asOf: (time: string) => `as of ${time}`,
    asOfDay: (time: string, day: string) => `as of ${time}, ${day}`,
    stale: 'could not be refreshed',
    loading: 'Getting the forecast…',
    unavailable: 'Cloud forecast unavailable',
    credit: 'Weather data by Open-Meteo.com',
  },

  map: {
    label: 'Map of terraces',
    pinLabel: (name: string, state: SunState) => `${name}, ${states[state]}`,
    clusterLabel: (found: number, total: number, mode: 'sun' | 'shade') =>
      `${found} of ${terraces(total)} in the ${mode}`,
    noWebGl: 'This browser cannot draw the map, because WebGL is off. The list works without it.',
    nearMe: { sun: 'Sunny near me', shade: 'Shade near me' },
    list: 'List the terraces in view',
    locate: 'Go to my position',
  },

  search: {
    label: 'Search',
    placeholder: 'Terrace, street or town',
    clear: 'Clear search',
    results: 'Search results',
    searching: 'Searching…',
    nothing: 'No place found',
    terraces,
    credit: 'Places © OpenStreetMap contributors, via Photon',
  },

  location: {
    ask: 'Where are you?',
    why: 'Allow location to see the terraces nearest to you. It never leaves this device.',
    allow: 'Allow location',
    locating: 'Finding your position…',
    denied: 'Location is off',
    deniedHint: 'Allow it in Settings to find sun near you.',
    deniedHintWeb: 'Allow it in your browser’s settings for this site.',
    openSettings: 'Open Settings',
    failed: 'Your position could not be found',
    approximate: 'approximate position',
    browse: 'Browse the list instead',
  },

  filters: {
    title: 'Filters',
    modeLabel: 'Looking for',
    modes: { sun: 'Sun', shade: 'Shade' },
    stayLabel: { sun: 'Sun for at least', shade: 'Shade for at least' },
    anyStay: 'Any',
    stay: (duration: string) => `${duration} or more`,
    kindLabel: 'Only these kinds of place',
    openOnly: 'Open only',
    openOnlyHint: 'Skips places known to be closed. Unknown hours count as open.',
    confirmedOnly: 'Confirmed only',
    confirmedOnlyHint: 'Only places where a permit or OpenStreetMap says there is a terrace.',
    reset: 'Reset',
    done: 'Done',
    turnOff: (filter: string) => `Turn off “${filter}”`,
    emptiedBy: (filters: string[]) => `Hidden by ${filters.map((f) => `“${f}”`).join(' and ')}.`,
  },

  lists: {
    nearbyTitle: { sun: 'Sunny near you', shade: 'Shade near you' },
    nearby: 'Nearby',
    inView: 'In this area',
    within: 'within 3 km',
    noneNearby: {
      sun: 'No sun on terraces near you at this time',
      shade: 'No shade on terraces near you at this time',
    },
    inViewTitle: { sun: 'Sunny in this area', shade: 'Shade in this area' },
    noneInView: {
      sun: 'No sun on terraces in this area at this time',
      shade: 'No shade on terraces in this area at this time',
    },
    noTerracesInView: 'No terraces in this area',
    wider: 'Look further around',
    noData: 'No terrace data here yet',
    noDataHint: 'Search for a Dutch town to see its terraces.',
    hourLater: 'One hour later',
    firstSun: (day: Day, time: string) => `First sun ${day} at ${time}`,
    sortLabel: 'Sort by',
    nearest: 'Nearest',
    longest: { sun: 'Longest sun', shade: 'Longest shade' },
    shown: (shown: number, total: number) =>
      shown < total ? `first ${shown} of ${terraces(total)}` : terraces(total),
    fromCentre: 'distances from the middle of the area',
    notConfirmed: 'Terrace not confirmed',
    estimated: 'Position estimated',
  },

  terrace: {
    gone: 'No longer listed',
    unknown: 'This terrace is not listed',
    unknownHint: 'It may have closed, or the link is from another version of the data.',
    timePassed: 'The time in this link has passed. Showing now.',
    timeTooFar: 'The time in this link is after tomorrow. Showing now.',
    star: 'Add to favourites',
    unstar: 'Remove from favourites',
    share: 'Share',
    shareText: (name: string, span: string | null, day: Day) =>
      span ? `${name}, sun ${span} ${day}` : `${name}, no direct sun ${day}`,
    copied: 'Link copied',
    shareFailed: 'Sharing is unavailable',
    directions: 'Directions',
    mapsUnavailable: 'Maps unavailable',
    linkFailed: 'The link could not be opened',
    cloud: 'Cloud cover',
    bestHours: (spans: string) => `Best hours ${spans}: sun and a clear sky`,
    open: 'Open',
    openUntil: (time: string) => `Open until ${time}`,
    closed: 'Closed at this time',
    closedDuring: (spans: string) => `Closed ${spans}`,
    hoursUnknown: 'Opening hours unknown',
    closesEarly: (time: string) => `Closes at ${time}, before the sun leaves`,
    view: 'The view from the terrace',
    viewAxis: { east: 'East', south: 'South', west: 'West' },
    skylineThere: (elevationDeg: number) => `The skyline there is ${elevationDeg}° high`,
    follow: 'Follow the sun',
    followHint: (time: string) => `In the sun at ${time}, for half an hour or more`,
    walk: (duration: string) => `${duration} walk`,
    showOnMap: 'Show on the map',
    website: 'Website',
    correct: 'Correct this place on OpenStreetMap',
    footnote: 'Trees, awnings and parasols are not included.',
    position: {
      permit: 'Position from the terrace permit.',
      mapped: 'Position from OpenStreetMap.',
      estimated: 'Position estimated.',
    },
    heights: { measured: 'Building heights measured.', estimated: 'Building heights estimated.' },
  },

  favourites: {
    empty: 'Tap the star on a terrace to keep it here.',
    rightNow: (time: string) => `Right now, ${time}`,
    remove: 'Remove',
    removeNamed: (name: string) => `Remove ${name}`,
    removed: (name: string) => `Removed ${name}`,
    undo: 'Undo',
  },

  settings: {
    units: 'Distances',
    unitNames: { m: 'Metres', km: 'Kilometres' },
    language: 'Language',
    languageNames: { system: 'Automatic', en: 'English', nl: 'Nederlands' },
    widget: 'Widget',
    widgetHow: {
      ios: 'Touch and hold the home screen or the lock screen, choose Edit or Customise, and add this app’s widget.',
      android: 'Touch and hold the home screen, choose Widgets, and drag this app’s widget out.',
      web: 'The widget comes with the iPhone and Android apps. This is what it would show now.',
    },
    data: 'Terrace data',
    version: 'Version',
    date: 'Date',
    coverage: 'Coverage',
    coverageOf: (terraceCount: number, municipalities: readonly string[]) =>
      `${terraces(terraceCount)} in ${
        municipalities.length > 3
          ? `${municipalities.length} municipalities`
          : municipalities.join(', ') || 'one area'
      }`,
    estimatedHeights: 'Estimated heights',
    shareOfTerraces: (percent: number) => `${percent}% of terraces`,
    privacy: 'Privacy',
    privacyLead: 'No account, no tracking. Your location stays on this device.',
    privacyNotes: [
      'The forecast is asked of Open-Meteo for the 11 by 7 km cell around the middle of the map or the terrace that you open.',
      'What you type in the search field goes to Photon, and nothing else with it.',
      'Map tiles for the area on screen come from Apple on iPhone, and from OpenFreeMap elsewhere.',
      'Like any website, these services see your IP address.',
    ],
    limits: 'What the shade leaves out',
    limitNotes: [
      'Shade is worked out from buildings, for someone seated. A terrace counts as sunny when at least half of it is.',
      'Without a permit or a mapped terrace, the position of the seats is an estimate, and so are some building heights. Each terrace says which.',
      'Clouds never change a pin’s colour: the forecast is shown beside it.',
    ],
    credits: 'Credits',
    changedData: 'Skylines and terrace records are derived from these sources, with changes.',
    mapCredit: 'Map © OpenMapTiles, served by OpenFreeMap',
    osmCredit: 'Map and places © OpenStreetMap contributors',
  },
};

export type Strings = typeof en;
