export const STREET_KINDS = ['main', 'local', 'pedestrian', 'cycle', 'path'] as const;
export type StreetKind = (typeof STREET_KINDS)[number];

const PATTERNS: [StreetKind, RegExp][] = [
  ['main', /^(motorway|trunk|primary|secondary|tertiary|busway)/],
  ['pedestrian', /^pedestrian$/],
  ['cycle', /^cycleway$/],
  ['path', /^(footway|path|steps|track|bridleway|service|corridor|platform)$/],
];

/** What OpenStreetMap's `highway` value means for a terrace beside it. */
export function streetKindOf(highway = ''): StreetKind {
  return PATTERNS.find(([, pattern]) => pattern.test(highway))?.[0] ?? 'local';
}
