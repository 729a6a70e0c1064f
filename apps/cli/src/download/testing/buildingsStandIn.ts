import type { Bbox } from '@sunny/terraces';
import { BoxIndex, boxOf, polygonsOf } from '@sunny/venues';
import type { Polygon } from 'geojson';
import { readBuildingTags } from '../../sources/readBuildingTags';
import { polygonInRd } from './inRd';
import { readLayers } from './readLayers';
import type { Answer, StandIn } from './types';

interface Row {
  fid: number;
  box: Bbox;
  /** As text, which takes a fraction of the memory. */
  geom: string;
  roofM: number | null;
  groundM: number;
}

/** For sources without `ground`. It is not zero, so that a roof's NAP height differs from its own. */
const FLAT_GROUND_M = -1.25;
const FIELDS = ['geom', 'b3_h_70p', 'b3_h_maaiveld'];
const TALL_FILTER = /^BBOX\(geom,([-\d.,]+)\) AND b3_h_70p - b3_h_maaiveld >= (\d+)$/;

/** 3DBAG's WFS: roof parts in RD, with heights above NAP. */
export async function buildingsStandIn(folder: string): Promise<StandIn> {
  const rows: Row[] = [];
  await readLayers(folder, ['buildings'], ({ properties, geometry }) => {
    const tags = readBuildingTags(properties);
    if (!tags) return;
    const groundM = tags.groundM ?? FLAT_GROUND_M;
    const roofM = tags.heightM === undefined ? null : groundM + tags.heightM;
    for (const rings of polygonsOf(geometry)) {
      const geom: Polygon = { type: 'Polygon', coordinates: polygonInRd(rings) };
      rows.push({
        fid: rows.length + 1,
        box: boxOf(geom),
        geom: JSON.stringify(geom),
        roofM,
        groundM,
      });
    }
  });
  const index = new BoxIndex(rows, ({ box }) => box);

  return ({ url }, pageLimit) => {
    const asked = Object.fromEntries(url.searchParams);
    const fields = asked.propertyName?.split(',') ?? FIELDS;
    const [, filterBox, minHeightM] = TALL_FILTER.exec(asked.cql_filter ?? '') ?? [];
    const box = filterBox ?? /^(.*),EPSG:28992$/.exec(asked.bbox ?? '')?.[1];
    if (asked.typeNames !== 'BAG3D:lod13') return exception('Feature type unknown');
    if (asked.bbox && asked.cql_filter) return exception('bbox and cql_filter both specified');
    if (fields.some((field) => !FIELDS.includes(field))) return exception('Unknown property');
    if (!box || asked.srsName !== 'EPSG:28992') return exception('Could not parse the request');

    const [minX = NaN, minY = NaN, maxX = NaN, maxY = NaN] = box.split(',').map(Number);
    const matched = index
      .touching([minX, minY, maxX, maxY])
      .filter((row) => !minHeightM || (row.roofM ?? -Infinity) - row.groundM >= Number(minHeightM));
    const start = Number(asked.startIndex ?? 0);
    const page = matched.slice(start, start + Math.min(Number(asked.count ?? 1e6), pageLimit));
    const features = page.map((row) => ({
      type: 'Feature',
      id: `lod13.${row.fid}`,
      geometry: fields.includes('geom') ? JSON.parse(row.geom) : null,
      geometry_name: 'geom',
      properties: { b3_h_70p: row.roofM, b3_h_maaiveld: row.groundM },
    }));
    const body = {
      type: 'FeatureCollection',
      features,
      totalFeatures: matched.length,
      numberMatched: matched.length,
      numberReturned: page.length,
      crs: { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::28992' } },
    };
    return { body };
  };
}

export function exception(text: string): Answer {
  const body = `<?xml version="1.0" encoding="UTF-8"?><ows:ExceptionReport version="2.0.0">
<ows:Exception exceptionCode="InvalidParameterValue"><ows:ExceptionText>${text}</ows:ExceptionText>
</ows:Exception></ows:ExceptionReport>`;
  return { status: 400, headers: { 'Content-Type': 'application/xml' }, body };
}
