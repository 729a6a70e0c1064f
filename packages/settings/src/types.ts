/** What the app may contact. Null means that the service is not to be asked at all. */
export interface AppSettings {
  /** Open-Meteo's forecast endpoint, without a query. */
  readonly forecastUrl: string | null;
  /** Photon's search endpoint, without a query. */
  readonly geocoderUrl: string | null;
  /** A TileJSON document of vector tiles in the OpenMapTiles schema. */
  readonly tilesUrl: string | null;
  /** A MapLibre glyphs template, with `{fontstack}` and `{range}`. */
  readonly glyphsUrl: string | null;
  /** Where the web app is hosted. It is written into shared links and never contacted. */
  readonly publicUrl: string | null;
}

/** What `download` may contact: whole endpoints without a query, or null when offline. */
export interface ServiceUrls {
  readonly overpassUrl: string | null;
  readonly buildingsUrl: string | null;
  readonly permitsUrl: string | null;
  readonly permitsKey: string | null;
  readonly municipalitiesUrl: string | null;
}

export interface Settings {
  readonly app: AppSettings;
  readonly services: ServiceUrls;
  readonly isOffline: boolean;
  readonly datasetFile: string | null;
  readonly sourcesFolder: string | null;
  /** Set when SUNNY_TILES is not a URL; `app.tilesUrl` is then null. */
  readonly tilesFolder: string | null;
  /** Where downloaded sources and built datasets are kept. */
  readonly dataFolder: string | null;
  /** The exported web app, when it is not the one that came with the command. */
  readonly webAppFolder: string | null;
}
