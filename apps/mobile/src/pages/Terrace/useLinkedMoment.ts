import { floorToSample } from '@sunny/sun';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppStore } from '../../store/hooks';
import { momentChosen } from '../../store/viewSlice';

/** Goes to the moment of a shared link, and says so when it had to give way to now. */
export function useLinkedMoment(atMs: number | undefined): void {
  const strings = useStrings();
  const store = useAppStore();
  const showToast = useShowToast();
  const follow = useEffectEvent((linkedMs: number) => {
    store.dispatch(momentChosen(linkedMs));
    const { isNow, nowMs } = store.getState().view;
    if (isNow && floorToSample(linkedMs) !== floorToSample(nowMs)) {
      showToast({ text: strings.terrace[linkedMs < nowMs ? 'timePassed' : 'timeTooFar'] });
    }
  });
  useLayoutEffect(() => {
    if (atMs !== undefined) follow(atMs);
  }, [atMs]);
}
