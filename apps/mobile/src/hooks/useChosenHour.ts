import { HOUR_MS } from '@sunny/sun';
import { useAppSelector } from '../store/hooks';
import { selectMoment } from './useMoment';

/** The start of the chosen time's hour. The weather is hourly, so most steps need not redraw it. */
export const useChosenHour = (): number =>
  useAppSelector((state) => Math.floor(selectMoment(state).atMs / HOUR_MS) * HOUR_MS);
