import type { Tags } from './model';

/** A tag as one line of text, or nothing if it is blank or neither text, number nor boolean. */
export function textOf(tags: Tags, key: string): string | undefined {
  const value = tags[key];
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string') return;
  return (
    value
      .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
      .trim()
      .normalize() || undefined
  );
}

/** A keyword tag, so that "Yes" is "yes". */
export function tagOf(tags: Tags, key: string): string | undefined {
  return textOf(tags, key)?.toLowerCase();
}

/** The keywords of a tag such as "cafe;bar". */
export function tagListOf(tags: Tags, key: string): string[] {
  return tagOf(tags, key)?.split(/ ?; ?/).filter(Boolean) ?? [];
}
