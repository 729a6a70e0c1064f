import type { Map } from 'maplibre-gl';

/**
 * Keeps the map as large as its container. MapLibre's own tracking also resizes and redraws it
 * when another page hides it and again on the way back, which slows every tap that opens a page.
 */
export function followSize(map: Map) {
  const container = map.getContainer();
  let { clientWidth: width, clientHeight: height } = container;
  const observer = new ResizeObserver(() => {
    const { clientWidth, clientHeight } = container;
    if (clientWidth === 0 || (clientWidth === width && clientHeight === height)) return;
    [width, height] = [clientWidth, clientHeight];
    // Resizing clears the canvas, so drawing at once avoids a blank frame.
    map.resize().redraw();
  });
  observer.observe(container);
  map.on('remove', () => observer.disconnect());
}
