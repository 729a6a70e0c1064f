import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** react-native-maps as plain views that keep their props. It moves at once, and then settles. */
export default function MapView({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({
    animateToRegion: (region: object) => setTimeout(() => props.onRegionChangeComplete?.(region)),
  }));
  const { onMapReady } = props;
  useEffect(() => onMapReady?.(), []);
  return <View {...props} />;
}

/** What the native side would have been asked to do. */
export const markerLog = {
  mounts: 0,
  /** The identifier of each marker that was rendered. */
  renders: [] as string[],
  reset: () => Object.assign(markerLog, { mounts: 0, renders: [] }),
};

export function Marker({ ref, ...props }: any) {
  useEffect(() => void markerLog.mounts++, []);
  useEffect(() => void markerLog.renders.push(props.identifier));
  useImperativeHandle(ref, () => ({ showCallout() {}, hideCallout() {} }));
  return <View testID="marker" {...props} />;
}
