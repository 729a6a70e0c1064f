import { useEffect, useEffectEvent, useRef } from 'react';
import type { Camera } from '../../types/view';
import type { TerraceMapProps } from './types';

/**
 * Calls `goTo` once for each new target, as soon as the map is ready. A target from before the
 * map was made is already in its first camera, and the user may have moved on since.
 */
export function useTarget(
  target: TerraceMapProps['target'],
  isReady: boolean,
  goTo: (camera: Camera) => void,
) {
  const key = target?.key;
  const followedKey = useRef(key);
  const follow = useEffectEvent(() => target && goTo(target));

  useEffect(() => {
    if (!isReady || key === followedKey.current) return;
    followedKey.current = key;
    follow();
  }, [isReady, key]);
}
