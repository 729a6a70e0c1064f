import { forecastSchema } from '@sunny/weather';
import * as z from 'zod/mini';

const isoTime = z.iso.datetime();
const place = {
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
};

/**
 * Each kind of stored record, with its format's version. A release that changes a format raises
 * the version and reads the older ones too; test/fixtures holds a sample of each.
 */
export const RECORD_FORMATS = {
  favourite: {
    version: 1,
    schema: z.object({ terraceId: z.string(), addedAt: isoTime, name: z.string(), ...place }),
  },
  distanceUnit: { version: 1, schema: z.enum(['m', 'km']) },
  language: { version: 1, schema: z.enum(['system', 'en', 'nl']) },
  lastKnownLocation: { version: 1, schema: z.object({ ...place, at: isoTime }) },
  wasLocationRefused: { version: 1, schema: z.boolean() },
  forecast: { version: 1, schema: forecastSchema },
};

export type RecordKind = keyof typeof RECORD_FORMATS;

/** The id tells records of one kind apart. It is empty for a setting. */
export type StoredRecord = {
  [Kind in RecordKind]: {
    kind: Kind;
    id: string;
    value: z.infer<(typeof RECORD_FORMATS)[Kind]['schema']>;
  };
}[RecordKind];

/** Records by their storage key. */
export type Records = Map<string, StoredRecord>;
