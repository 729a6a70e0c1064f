import { useAppSelector } from '../store/hooks';
import { useForecast } from './useForecast';

/** The forecast for the middle of the map. */
export const useAreaForecast = () => useForecast(useAppSelector((state) => state.view.mapCenter));
