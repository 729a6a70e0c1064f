import { useStrings } from '../../contexts/LanguageContext';
import { useLocation } from '../../contexts/LocationContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppStore } from '../../store/hooks';
import { mapSentTo } from '../../store/viewSlice';
import { ZOOM } from '../../theme/zoom';
import { IconButton } from '../IconButton';

export function LocateButton() {
  const strings = useStrings();
  const store = useAppStore();
  const showToast = useShowToast();
  const { status, locate } = useLocation();

  async function goToPosition() {
    const center = await locate();
    const { wasLocationRefused } = store.getState().settings;
    if (center) store.dispatch(mapSentTo({ center, zoom: ZOOM.street }));
    else showToast({ text: strings.location[wasLocationRefused ? 'denied' : 'failed'] });
  }

  return (
    <IconButton
      isFloating
      icon="navigate"
      label={strings.map.locate}
      fill={status === 'locating' ? 'shade' : undefined}
      onPress={goToPosition}
    />
  );
}
