export interface Scale {
  name: string;
  ratio: number;
  gaugeMm: number;
  /** NMRA RP-20.1 values in ounces; null for scales that the practice does not cover. */
  carWeight: { initial: number; perInch: number } | null;
}

export const SCALES: readonly Scale[] = [
  { name: 'Z', ratio: 220, gaugeMm: 6.5, carWeight: null },
  { name: 'N', ratio: 160, gaugeMm: 9, carWeight: { initial: 0.5, perInch: 0.15 } },
  { name: 'TT', ratio: 120, gaugeMm: 12, carWeight: { initial: 0.75, perInch: 0.375 } },
  { name: 'HO', ratio: 87.1, gaugeMm: 16.5, carWeight: { initial: 1, perInch: 0.5 } },
  { name: 'HOn3', ratio: 87.1, gaugeMm: 10.5, carWeight: { initial: 0.75, perInch: 0.375 } },
  { name: 'OO', ratio: 76.2, gaugeMm: 16.5, carWeight: null },
  { name: 'S', ratio: 64, gaugeMm: 22.5, carWeight: { initial: 2, perInch: 0.5 } },
  { name: 'Sn3', ratio: 64, gaugeMm: 14.3, carWeight: { initial: 1, perInch: 0.5 } },
  { name: 'O', ratio: 48, gaugeMm: 32, carWeight: { initial: 5, perInch: 1 } },
  { name: 'On3', ratio: 48, gaugeMm: 19.05, carWeight: { initial: 1.5, perInch: 0.75 } },
  // G spans 1:22.5 to 1:32 on the same track.
  { name: 'G', ratio: 22.5, gaugeMm: 45, carWeight: null },
];

export function findScale(name: string): Scale | undefined {
  return SCALES.find((scale) => scale.name.toLowerCase() === name.toLowerCase());
}
