import type { Terrace } from '@sunny/terraces';

/** "Leliegracht 26, Amsterdam", as far as it is known. */
export const describePlace = ({ address, municipality }: Terrace) =>
  [address, municipality].filter(Boolean).join(', ');
