import type { Bbox } from '@sunny/terraces';
import type { Feature } from 'geojson';
import { z } from 'zod';
import { OVERPASS_TIMEOUT_S } from '../http/describeServices';
import { gistOf } from '../http/jsonOf';
import { parseReply } from '../http/parseReply';
import { ServiceFailure } from '../http/ServiceFailure';
import type { Job } from '../types';
import { elementSchema, featureOfElement } from './featureOfElement';

const replySchema = z.object({
  osm3s: z.object({ timestamp_osm_base: z.iso.datetime() }),
  elements: z.array(elementSchema),
  remark: z.string().optional(),
});

/** Overpass wants south, west, north, east. */
export function boxFilter([west, south, east, north]: Bbox): string {
  return `(${[south, west, north, east].map((degrees) => degrees.toFixed(5)).join(',')})`;
}

/** `check` throws a ServiceFailure for features that cannot be the whole answer. */
export function askOverpass(
  { services, cache, client }: Job,
  statements: string,
  check?: (features: Feature[]) => void,
): Promise<{ features: Feature[]; date: string }> {
  const service = services.overpass();
  const data = `[out:json][timeout:${OVERPASS_TIMEOUT_S}];\n${statements}`;
  const request = { url: service.url, form: { data } };
  return cache.through(request, () =>
    client.ask(service, request, (json) => {
      const { osm3s, elements, remark } = parseReply(replySchema, json);
      // Running out of time or memory gives status 200, part of the elements and a remark.
      if (remark !== undefined) {
        throw new ServiceFailure(`gave up: ${gistOf(remark)}`, { isPassing: true, waitMs: 30_000 });
      }
      const features = elements.flatMap((element) => featureOfElement(element) ?? []);
      check?.(features);
      return { features, date: osm3s.timestamp_osm_base.slice(0, 10) };
    }),
  );
}
