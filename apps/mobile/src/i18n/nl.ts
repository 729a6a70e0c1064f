import { formatDuration } from '@sunny/sun';
import type { Strings } from './en';

const states = { sunny: 'in de zon', shade: 'in de schaduw', night: 'de zon is onder' };
const days = { today: 'Vandaag', tomorrow: 'Morgen' };
const inSentence = { today: 'vandaag', tomorrow: 'morgen' };
const count = new Intl.NumberFormat('nl-NL').format;
const terraces = (n: number) => (n === 1 ? '1 terras' : `${count(n)} terrassen`);

export const nl: Strings = {
  locale: 'nl-NL',
  appName: 'Sunny Terrace Finder',
  tabs: { label: 'Onderdelen', map: 'Kaart', favourites: 'Favorieten', settings: 'Instellingen' },
  actions: { back: 'Terug', retry: 'Opnieuw', dismiss: 'Sluiten', toMap: 'Terug naar de kaart' },
  categories: { bar: 'Bar', cafe: 'Café', restaurant: 'Restaurant' },

  app: {
    loading: 'Terrassen laden',
    datasetFailed: 'De terrassen konden niet worden geladen',
    crashed: 'Er ging iets mis',
    crashedHint: 'Je favorieten en instellingen zijn bewaard.',
    demo: 'Demostad: deze terrassen zijn verzonnen',
    storage: {
      saveFailed:
        'Wijzigingen zijn niet opgeslagen op dit apparaat. Maak ruimte vrij om ze te bewaren.',
      loadFailed: 'Je favorieten en instellingen zijn niet te lezen. Start de app opnieuw.',
      setAside: 'Een deel van je gegevens was onleesbaar en is apart gezet. De rest is er nog.',
      newerVersion: 'Een deel van je gegevens komt van een nieuwere versie. Werk de app bij.',
    },
  },

  time: {
    days,
    dayLabel: 'Dag',
    now: 'Nu',
    slider: 'Tijdstip',
    amsterdam: 'Nederlandse tijd',
    moment: (day, time) => `${days[day]} om ${time}`,
    duration: (minutes) => formatDuration(minutes, 'uur'),
  },

  sun: {
    down: 'De zon is onder',
    inSun: 'In de zon',
    inShade: 'In de schaduw',
    inSunUntil: (time) => `In de zon tot ${time}`,
    inShadeUntil: (time) => `In de schaduw tot ${time}`,
    until: { sun: (time) => `zon tot ${time}`, shade: (time) => `schaduw tot ${time}` },
    left: (duration) => `nog ${duration}`,
    from: (time) => `Zon vanaf ${time}`,
    noMore: { today: 'Vandaag geen zon meer', tomorrow: 'Morgen geen zon meer' },
    none: 'Geen directe zon',
    interval: (span) => `Zon ${span}`,
    intervalTomorrow: (span) => `Morgen: zon ${span}`,
    noneSoon: 'Vandaag en morgen geen zon meer',
    compass: [
      'noorden',
      'noordoosten',
      'oosten',
      'zuidoosten',
      'zuiden',
      'zuidwesten',
      'westen',
      'noordwesten',
    ],
    stands: (direction, elevationDeg) => `De zon staat in het ${direction}, ${elevationDeg}° hoog`,
  },

  weather: {
    sky: { clear: 'vrijwel helder', partly: 'half bewolkt', cloudy: 'waarschijnlijk bewolkt' },
    wind: (kmh) => `wind ${kmh} km/u`,
    rain: (percent) => `${percent}% regen`,
    asOf: (time) => `stand ${time}`,
    asOfDay: (time, day) => `stand ${time}, ${day}`,
    stale: 'vernieuwen is niet gelukt',
    loading: 'Verwachting ophalen…',
    unavailable: 'Geen wolkenverwachting beschikbaar',
    credit: 'Weergegevens van Open-Meteo.com',
  },

  map: {
    label: 'Kaart met terrassen',
    pinLabel: (name, state) => `${name}, ${states[state]}`,
    clusterLabel: (found, total, mode) =>
      `${found} van ${terraces(total)} ${mode === 'sun' ? states.sunny : states.shade}`,
    noWebGl: 'Deze browser kan de kaart niet tekenen, omdat WebGL uit staat. De lijst werkt wel.',
    nearMe: { sun: 'Zon in de buurt', shade: 'Schaduw in de buurt' },
    list: 'Terrassen in beeld als lijst',
    locate: 'Naar mijn positie',
  },

  search: {
    label: 'Zoeken',
    placeholder: 'Terras, straat of plaats',
    clear: 'Zoektekst wissen',
    results: 'Zoekresultaten',
    searching: 'Zoeken…',
    nothing: 'Geen plaats gevonden',
    terraces,
    credit: 'Plaatsen © OpenStreetMap-bijdragers, via Photon',
  },

  location: {
    ask: 'Waar ben je?',
    why: 'Sta locatie toe om de dichtstbijzijnde terrassen te zien. Die blijft op dit apparaat.',
    allow: 'Locatie toestaan',
    locating: 'Je positie bepalen…',
    denied: 'Locatie staat uit',
    deniedHint: 'Sta die toe in Instellingen om zon in de buurt te vinden.',
    deniedHintWeb: 'Sta die toe in de site-instellingen van je browser.',
    openSettings: 'Open Instellingen',
    failed: 'Je positie is niet gevonden',
    approximate: 'positie bij benadering',
    browse: 'Bekijk de lijst',
  },

  filters: {
    title: 'Filters',
    modeLabel: 'Ik zoek',
    modes: { sun: 'Zon', shade: 'Schaduw' },
    stayLabel: { sun: 'Zon voor minstens', shade: 'Schaduw voor minstens' },
    anyStay: 'Alles',
    stay: (duration) => `${duration}+`,
    kindLabel: 'Alleen deze soorten zaken',
    openOnly: 'Alleen open',
    openOnlyHint: 'Slaat zaken over die zeker dicht zijn. Onbekende tijden tellen als open.',
    confirmedOnly: 'Alleen bevestigd',
    confirmedOnlyHint: 'Alleen zaken met een terras volgens een vergunning of OpenStreetMap.',
    reset: 'Herstel',
    done: 'Klaar',
    turnOff: (filter) => `Zet ‘${filter}’ uit`,
    emptiedBy: (filters) => `Verborgen door ${filters.map((f) => `‘${f}’`).join(' en ')}.`,
  },

  lists: {
    nearbyTitle: { sun: 'Zon bij jou in de buurt', shade: 'Schaduw in de buurt' },
    nearby: 'In de buurt',
    inView: 'In dit gebied',
    within: 'binnen 3 km',
    noneNearby: {
      sun: 'Op dit tijdstip geen zon op terrassen in de buurt',
      shade: 'Op dit tijdstip geen schaduw op terrassen in de buurt',
    },
    inViewTitle: { sun: 'Zon in dit gebied', shade: 'Schaduw in dit gebied' },
    noneInView: {
      sun: 'Op dit tijdstip geen zon op terrassen in dit gebied',
      shade: 'Op dit tijdstip geen schaduw op terrassen in dit gebied',
    },
    noTerracesInView: 'Geen terrassen in dit gebied',
    wider: 'Zoek in een groter gebied',
    noData: 'Hier zijn nog geen terrasgegevens',
    noDataHint: 'Zoek een Nederlandse plaats om de terrassen te zien.',
    hourLater: 'Een uur later',
    firstSun: (day, time) => `Eerste zon ${inSentence[day]} om ${time}`,
    sortLabel: 'Sorteren op',
    nearest: 'Dichtstbij',
    longest: { sun: 'Langste zon', shade: 'Langste schaduw' },
    shown: (shown, total) =>
      shown < total ? `eerste ${shown} van ${terraces(total)}` : terraces(total),
    fromCentre: 'afstanden vanaf het midden van het gebied',
    notConfirmed: 'Terras niet bevestigd',
    estimated: 'Positie geschat',
  },

  terrace: {
    gone: 'Staat niet meer in de lijst',
    unknown: 'Dit terras staat niet in de lijst',
    unknownHint: 'Het is misschien gesloten, of de link hoort bij andere gegevens.',
    timePassed: 'De tijd in deze link is voorbij. Je ziet hoe het nu is.',
    timeTooFar: 'De tijd in deze link is na morgen. Je ziet hoe het nu is.',
    star: 'Toevoegen aan favorieten',
    unstar: 'Verwijderen uit favorieten',
    share: 'Delen',
    shareText: (name, span, day) =>
      span
        ? `${name}, ${inSentence[day]} zon ${span}`
        : `${name}, ${inSentence[day]} geen directe zon`,
    copied: 'Link gekopieerd',
    shareFailed: 'Delen is niet beschikbaar',
    directions: 'Route',
    mapsUnavailable: 'Kaarten niet beschikbaar',
    linkFailed: 'De link kon niet worden geopend',
    cloud: 'Bewolking',
    bestHours: (spans) => `Beste uren ${spans}: zon en een heldere lucht`,
    open: 'Open',
    openUntil: (time) => `Open tot ${time}`,
    closed: 'Op dit tijdstip dicht',
    closedDuring: (spans) => `Dicht ${spans}`,
    hoursUnknown: 'Openingstijden onbekend',
    closesEarly: (time) => `Sluit om ${time}, voordat de zon weg is`,
    view: 'Het uitzicht vanaf het terras',
    viewAxis: { east: 'Oost', south: 'Zuid', west: 'West' },
    skylineThere: (elevationDeg) => `De bebouwing is daar ${elevationDeg}° hoog`,
    follow: 'Volg de zon',
    followHint: (time) => `Om ${time} in de zon, een half uur of langer`,
    walk: (duration) => `${duration} lopen`,
    showOnMap: 'Toon op de kaart',
    website: 'Website',
    correct: 'Verbeter deze plek op OpenStreetMap',
    footnote: 'Bomen, luifels en parasols tellen niet mee.',
    position: {
      permit: 'Positie uit de terrasvergunning.',
      mapped: 'Positie uit OpenStreetMap.',
      estimated: 'Positie geschat.',
    },
    heights: { measured: 'Gebouwhoogtes gemeten.', estimated: 'Gebouwhoogtes geschat.' },
  },

  favourites: {
    empty: 'Tik op de ster bij een terras om het hier te bewaren.',
    rightNow: (time) => `Op dit moment, ${time}`,
    remove: 'Verwijder',
    removeNamed: (name) => `Verwijder ${name}`,
    removed: (name) => `${name} verwijderd`,
    undo: 'Herstel',
  },

  settings: {
    units: 'Afstanden',
    unitNames: { m: 'Meters', km: 'Kilometers' },
    language: 'Taal',
    languageNames: { system: 'Automatisch', en: 'English', nl: 'Nederlands' },
    widget: 'Widget',
    widgetHow: {
      ios: 'Houd je vinger op het begin- of toegangsscherm, kies Wijzig of Pas aan, en voeg de widget van deze app toe.',
      android:
        'Houd je vinger op het startscherm, kies Widgets en sleep de widget van deze app erheen.',
      web: 'De widget hoort bij de apps voor iPhone en Android. Dit zou hij nu tonen.',
    },
    data: 'Terrasgegevens',
    version: 'Versie',
    date: 'Datum',
    coverage: 'Dekking',
    coverageOf: (terraceCount, municipalities) =>
      `${terraces(terraceCount)} in ${
        municipalities.length > 3
          ? `${municipalities.length} gemeenten`
          : municipalities.join(', ') || 'één gebied'
      }`,
    estimatedHeights: 'Geschatte hoogtes',
    shareOfTerraces: (percent) => `${percent}% van de terrassen`,
    privacy: 'Privacy',
    privacyLead: 'Geen account, geen tracking. Je locatie blijft op dit apparaat.',
    privacyNotes: [
      'De verwachting wordt bij Open-Meteo opgevraagd voor het vak van 11 bij 7 km rond het midden van de kaart of het terras dat je opent.',
      'Wat je in het zoekveld typt gaat naar Photon, en verder niets.',
      'Kaarttegels voor het gebied in beeld komen op iPhone van Apple, en elders van OpenFreeMap.',
      'Net als elke website zien deze diensten je IP-adres.',
    ],
    limits: 'Wat de schaduw niet meetelt',
    limitNotes: [
      'De schaduw wordt berekend uit gebouwen, voor iemand die zit. Een terras telt als zonnig als minstens de helft dat is.',
      'Zonder vergunning of ingetekend terras is de plek van de stoelen een schatting, net als sommige gebouwhoogtes. Dat staat bij elk terras.',
      'Wolken veranderen de kleur van een stip nooit: de verwachting staat ernaast.',
    ],
    credits: 'Bronnen',
    changedData: 'De horizonnen en terrasgegevens zijn met wijzigingen afgeleid van deze bronnen.',
    mapCredit: 'Kaart © OpenMapTiles, geleverd door OpenFreeMap',
    osmCredit: 'Kaart en plaatsen © OpenStreetMap-bijdragers',
  },
};
