import { createContext, use, useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

type Stop = { center: [number, number]; zoom: number };

function viewAt({ center, zoom }: Stop) {
  const [lon, lat] = center;
  const half = 140 / 2 ** zoom;
  return { center, zoom, bounds: [lon - half, lat - half, lon + half, lat + half] };
}

const MapContext = createContext<any>(null);

/** MapLibre Native as plain views that keep their props. It moves at once, and then settles. */
export function Map({ ref, ...props }: any) {
  const [map] = useState<any>({});
  map.props = props;
  useImperativeHandle(ref, () => ({ getViewState: async () => viewAt(map.stop) }));
  useEffect(() => void map.props.onDidFinishLoadingStyle?.(), [map]);
  return (
    <MapContext value={map}>
      <View {...props} />
    </MapContext>
  );
}

export function Camera({ ref, initialViewState }: any) {
  const map = use(MapContext);
  map.stop ??= initialViewState;
  function moveTo(stop: Stop) {
    map.stop = stop;
    setTimeout(() => map.props.onRegionDidChange?.({ nativeEvent: viewAt(stop) }));
  }
  useImperativeHandle(ref, () => ({ flyTo: moveTo, easeTo: moveTo, jumpTo: moveTo }));
  return null;
}

export const GeoJSONSource = (props: any) => <View testID={`source-${props.id}`} {...props} />;
export const Layer = () => null;
export const Marker = (props: any) => <View testID="marker" {...props} />;
export const ViewAnnotation = Marker;
