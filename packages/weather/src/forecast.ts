import * as z from 'zod/mini';

/** Open-Meteo's longest forecast, 16 days. We ask for two. */
export const MAX_HOURS = 16 * 24;

const percentage = z.nullable(z.number().check(z.gte(0), z.lte(100)));

const hourSchema = z.object({
  startMs: z.number(),
  cloudCoverPct: percentage,
  temperatureC: z.nullable(z.number()),
  windKmh: z.nullable(z.number()),
  rainChancePct: percentage,
});

/** Checks a forecast that was kept somewhere. */
export const forecastSchema = z.object({
  fetchedAtMs: z.number().check(z.gte(0), z.lte(Date.UTC(9999, 0))),
  hours: z.array(hourSchema).check(z.maxLength(MAX_HOURS)),
});

/** The weather in one hour. Null is unknown, never zero. */
export type ForecastHour = z.infer<typeof hourSchema>;

/** Hours are in order of time. */
export type Forecast = z.infer<typeof forecastSchema>;
