/** Values for density 1, 2 and 3. */
type DensityValues = readonly [number, number, number];

export interface CatProfile {
  /** The motor step period; lower is faster. */
  speed: number;
  energies: DensityValues;
  /** Payloads of the MX density command, for models that have it. */
  densityLevels?: DensityValues;
  feedLengthMm: number;
  hasRunLengthRows: boolean;
  hasJobMarkers: boolean;
  hasBatteryLevel: boolean;
  repeatsSpeed: boolean;
}

const DEFAULT: CatProfile = {
  speed: 32,
  energies: [8000, 12000, 17500],
  feedLengthMm: 12,
  hasRunLengthRows: false,
  hasJobMarkers: true,
  hasBatteryLevel: false,
  repeatsSpeed: true,
};
const GB03: CatProfile = {
  ...DEFAULT,
  speed: 30,
  energies: [7500, 9000, 12000],
  hasRunLengthRows: true,
};
const H: CatProfile = {
  ...DEFAULT,
  speed: 10,
  energies: [5000, 6500, 8000],
  hasRunLengthRows: true,
  hasJobMarkers: false,
  hasBatteryLevel: true,
};
const MX_WITHOUT_DENSITY: CatProfile = {
  ...DEFAULT,
  speed: 10,
  energies: [10000, 12000, 15000],
  repeatsSpeed: false,
};
const MX: CatProfile = { ...MX_WITHOUT_DENSITY, densityLevels: [100, 130, 150] };

/** The first match applies, so exact names and longer prefixes come first. */
const PROFILES: [RegExp, CatProfile][] = [
  [/^(X6$|YT01)/, MX_WITHOUT_DENSITY],
  [/^(X5h|X6h|SC03h)/, H],
  [/^(GB03|X5|X6)/, GB03],
  [/^GB01/, { ...DEFAULT, speed: 35 }],
  [/^GB02/, { ...DEFAULT, speed: 26, energies: [8600, 12000, 16000] }],
  [/^GT01/, { ...GB03, energies: [8400, 12000, 15600], feedLengthMm: 18 }],
  [/^MX08/, { ...MX, densityLevels: [60, 90, 110] }],
  [/^MX09/, { ...MX, densityLevels: [100, 120, 140] }],
  [/^(MX05|MX06|MX10|MX11|MXTP|PD01)/, MX],
  [/^(MX07|MX12|MX13)/, DEFAULT],
];

export function isCatModelName(name: string): boolean {
  return PROFILES.some(([pattern]) => pattern.test(name));
}

export function getCatProfile(name: string): CatProfile {
  return PROFILES.find(([pattern]) => pattern.test(name))?.[1] ?? DEFAULT;
}
