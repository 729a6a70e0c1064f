import { useStrings } from '../../contexts/LanguageContext';
import { useLayout } from '../../contexts/LayoutContext';
import { useAreaForecast } from '../../hooks/useAreaForecast';
import { NearMeButton } from '../NearMeButton';
import { Notice } from '../Notice';
import { TimeBar } from '../TimeBar/TimeBar';
import { WeatherLine } from '../WeatherLine';

/** What scrolls along with the list because there is no map, or too little height to keep it in place. */
export function DisplacedControls() {
  const strings = useStrings();
  const { map, isShort, isSideways } = useLayout();
  return (
    <>
      {map === 'unavailable' && <Notice text={strings.map.noWebGl} />}
      {(map === 'unavailable' || isSideways) && <NearMeButton />}
      {isSideways && <AreaWeather />}
      {map !== 'beside' && isShort && <TimeBar />}
    </>
  );
}

function AreaWeather() {
  return <WeatherLine weather={useAreaForecast()} />;
}
