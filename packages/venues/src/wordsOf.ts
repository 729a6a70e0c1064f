/** Lower-case words without accents. Apostrophes and full stops do not part words: "J.D.'s". */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(^|\s)['‘’`´]t(?=\S)/g, ' t ')
    .replace(/[\p{M}'‘’`´]/gu, '')
    .replace(/(?<!\p{L}\p{L})\./gu, '');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}
