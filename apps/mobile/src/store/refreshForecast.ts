import type { Span } from '@sunny/sun';
import { isFresh, type GridCell } from '@sunny/weather';
import { currentTime } from '../services/clock';
import { fetchForecast } from '../services/fetchForecast';
import type { AppDispatch, RootState } from './createStore';
import { forecastFailed, forecastReceived, forecastRequested } from './forecastsSlice';

const isDuring = (span: Span | null | undefined, epochMs: number) =>
  !!span && span.startMs <= epochMs && epochMs < span.endMs;

/** Fetches a cell's forecast, unless it is fresh, already asked for, or held back. */
export const refreshForecast =
  (cell: GridCell) => async (dispatch: AppDispatch, getState: () => RootState) => {
    const { byCell, pending, backOffs, rateLimit } = getState().forecasts;
    const cached = byCell[cell];
    const nowMs = currentTime();
    if (pending.includes(cell) || (cached && isFresh(cached, nowMs))) return;
    if (isDuring(backOffs[cell], nowMs) || isDuring(rateLimit, nowMs)) return;

    dispatch(forecastRequested(cell));
    const result = await fetchForecast(cell);
    dispatch(
      'hours' in result
        ? forecastReceived({ cell, forecast: result })
        : forecastFailed({ cell, atMs: currentTime(), failure: result }),
    );
  };
