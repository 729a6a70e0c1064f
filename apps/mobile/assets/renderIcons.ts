// Draws every icon from mark.svg: `npx tsx apps/mobile/assets/renderIcons.ts`.
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SUN = '#FFC21A';
const INK = '#1C2130';
const SIDE = 1024;

interface Icon {
  sizePx: number;
  /** Of the mark. Android and maskable web icons keep only a central circle of 61% and 80%. */
  scale: number;
  /** The corner radius of the yellow ground as a share of the side; no ground without it. */
  cornerShare?: number;
  sun?: string;
  terrace?: string;
}

const ICONS: Record<string, Icon> = {
  icon: { sizePx: 1024, scale: 1, cornerShare: 0 },
  'adaptive-icon': { sizePx: 432, scale: 0.62 },
  'splash-light': { sizePx: 640, scale: 1, sun: SUN },
  'splash-dark': { sizePx: 640, scale: 1, sun: SUN, terrace: '#F4F2EC' },
  favicon: { sizePx: 48, scale: 1.1, cornerShare: 0.22 },
  'icon-192': { sizePx: 192, scale: 1, cornerShare: 0.22 },
  'icon-512': { sizePx: 512, scale: 1, cornerShare: 0.22 },
  'icon-maskable': { sizePx: 512, scale: 0.8, cornerShare: 0 },
};

const mark = readFileSync(join(__dirname, 'mark.svg'), 'utf8');

function compose({ scale, cornerShare, sun = '#FFFFFF', terrace = INK }: Icon): string {
  const ground =
    cornerShare === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${cornerShare * SIDE}" fill="url(#sky)"/>`;
  const margin = (SIDE * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">
    <style>.sun { fill: ${sun}; stroke: ${sun} } .terrace { stroke: ${terrace} }</style>
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#FFB300"/><stop offset="1" stop-color="#FFD24D"/>
    </linearGradient>
    ${ground}
    <g transform="translate(${margin} ${margin}) scale(${scale})">${mark}</g>
  </svg>`;
}

for (const [name, icon] of Object.entries(ICONS)) {
  const image = new Resvg(compose(icon), { fitTo: { mode: 'width', value: icon.sizePx } });
  writeFileSync(join(__dirname, `${name}.png`), image.render().asPng());
}
