import { HOUR_MS } from '@sunny/sun';
import type { Forecast, ForecastHour } from './forecast';

/** The hour that holds this instant, or null where the forecast does not reach. */
export function hourAt(forecast: Forecast | null, epochMs: number): ForecastHour | null {
  return (
    forecast?.hours.find(({ startMs }) => startMs <= epochMs && epochMs < startMs + HOUR_MS) ?? null
  );
}
