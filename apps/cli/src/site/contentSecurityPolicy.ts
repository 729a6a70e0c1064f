import type { AppSettings } from '@sunny/settings';

/** Lets the app contact its own host and the configured services, and nothing else. */
export function contentSecurityPolicy(settings: AppSettings): string {
  const { forecastUrl, geocoderUrl, tilesUrl, glyphsUrl } = settings;
  const origins = [forecastUrl, geocoderUrl, tilesUrl, glyphsUrl].flatMap((url) =>
    url && URL.canParse(url) ? new URL(url).origin : [],
  );
  return [
    "default-src 'none'",
    "script-src 'self'",
    // React Native for Web writes its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "manifest-src 'self'",
    ["connect-src 'self'", ...new Set(origins)].join(' '),
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}
