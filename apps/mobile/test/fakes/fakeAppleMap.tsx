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

export function Marker({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({ showCallout() {}, hideCallout() {} }));
  return <View testID="marker" {...props} />;
}
