import { RECORD_FORMATS, type RecordKind } from './recordFormats';

// A browser gives one storage to all pages of a host, so our keys carry the app's name.
const PREFIX = 'sunny-terraces';
const KEY = new RegExp(`^${PREFIX}/(\\w+)/v(\\d+)/([^]*)$`);

/** The version is in the key, so that no release can overwrite another's format. */
export function keyOf(kind: RecordKind, id: string): string {
  return `${PREFIX}/${kind}/v${RECORD_FORMATS[kind].version}/${id}`;
}

const isKind = (text: string): text is RecordKind => Object.hasOwn(RECORD_FORMATS, text);

/** Undefined for a key that is not one of our records. */
export function parseKey(key: string) {
  const [, kind = '', version, id = ''] = KEY.exec(key) ?? [];
  if (!isKind(kind)) return undefined;
  const age = RECORD_FORMATS[kind].version - Number(version);
  return age > 0 ? undefined : { kind, id, isNewer: age < 0 };
}

/** How the keys of a record's unreadable copies start. */
export const setAsidePrefix = (key: string) => `set-aside/${key}@`;
