import type { MapMarkerProps } from 'react-native-maps';

/**
 * The props of a marker that is left out for now, such as a closed venue's. Stock markers ignore
 * `opacity`, and adding and removing markers while the slider moves flickers and can crash MapKit.
 * So the marker stays mounted and waits in Antarctica.
 */
export const PARKED = {
  coordinate: { latitude: -84, longitude: 0 },
  accessibilityElementsHidden: true,
} satisfies MapMarkerProps;
