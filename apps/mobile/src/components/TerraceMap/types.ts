import type { LatLon } from '@sunny/sun';
import type { Filters } from '@sunny/terraces';
import type { Camera, MapView, ViewState } from '../../types/view';

/** The map fills its parent, and takes the dataset, theme and strings from the contexts. */
export interface TerraceMapProps {
  atMs: number;
  filters: Filters;
  initialCamera: Camera;
  /** The map goes there whenever `key` changes. */
  target: ViewState['target'];
  userPosition: LatLon | null;
  selectedId?: string;
  /** Points that the page's controls cover. The credits stay clear of them. */
  insets: { top: number; bottom: number };
  /** Called when the map has stopped moving, and once at the start. */
  onSettled(view: MapView): void;
  onPressTerrace(terraceId: string): void;
  onPressMap?(): void;
  /** The browser cannot draw the map: it has no WebGL. */
  onUnavailable?(): void;
}
