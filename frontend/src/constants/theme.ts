/** Design tokens. Tailwind exposes each one in kebab case: `colors.textMuted` is `text-text-muted`. */
export const colors = {
  background: '#FFFBEF',
  surface: '#FFFFFF',
  surfaceMuted: '#F7EFD9',
  border: '#EBDFC0',
  borderStrong: '#A08C66',
  primary: '#FFD84A',
  primaryMuted: '#FFF3C2',
  primaryBorder: '#D9A91A',
  text: '#3E2E1C',
  textMuted: '#735E3E',
  teamA: '#1C67C7',
  teamABorder: '#154E98',
  teamB: '#C93E24',
  teamBBorder: '#9C2E19',
  success: '#17703D',
  successMuted: '#DDF3E3',
  warning: '#9A5200',
  warningMuted: '#FFF1D6',
  danger: '#B3261E',
  dangerMuted: '#FDE6E1',
  cameraBackground: '#211A11',
  cameraControl: '#3F382F',
  spiritLevelGreen: '#3DDC84',
  spiritLevelAmber: '#FFB02E',
  sky: '#D6ECF7',
  sand: '#F2DBA9',
} as const;

export type ColorName = keyof typeof colors;

export const avatarColors = ['#CFE5FC', '#FFD3C9', '#FFE2A3', '#D3F0C8', '#FBD7EA', '#E2DAFB'] as const;

export const illustrationColors = {
  blush: '#FF9F80',
  snout: '#FFB49B',
  mascotShade: '#F2BE26',
  tear: '#8CCBF2',
  sun: '#FFF0A6',
  hillFar: '#D3E7C4',
  hill: '#BBDB9C',
  foliage: '#8DC266',
  foliageDark: '#5F9A45',
  trunk: '#DCC9A2',
  trunkPatch: '#B59D70',
  wall: '#FCE3B9',
  roof: '#E08A5A',
  shutter: '#82B3DC',
  gravel: '#D2B67C',
  shadow: '#D9BF8B',
  steel: '#C9CDD6',
  steelShade: '#A9AFBC',
  darkSteel: '#8D929D',
  darkSteelShade: '#70757F',
} as const;

export const mapColors = {
  land: '#F9F2DD',
  vegetation1: '#F1F1D4',
  vegetation2: '#E8EFC9',
  vegetation3: '#DEEBBF',
  vegetation4: '#D3E7B4',
  vegetation5: '#C5E0A7',
  settlement1: '#F6EACD',
  settlement2: '#F2E1C0',
  settlement3: '#EED7B3',
  water: '#BDDFF3',
  waterEdge: '#9FCDEA',
  river: '#9FCDEA',
  road: '#FFFFFF',
  roadCasing: '#D9C79B',
  highwayCasing: '#CFB67D',
  railway: '#CDBD99',
  border: '#B9A0B4',
  searchOutline: '#5C93D6',
} as const;

export const fonts = {
  display: 'Fredoka_600SemiBold',
  regular: 'Nunito_600SemiBold',
  strong: 'Nunito_800ExtraBold',
} as const;

export const fontSizes = {
  caption: { size: 13, lineHeight: 18 },
  body: { size: 15, lineHeight: 21 },
  large: { size: 17, lineHeight: 24 },
  subtitle: { size: 19, lineHeight: 24 },
  title: { size: 23, lineHeight: 29 },
  display: { size: 30, lineHeight: 36 },
  score: { size: 104, lineHeight: 124 },
} as const;

export const radii = { small: 12, control: 16, card: 20, sheet: 28 } as const;

export const GUTTER_PT = 16;

export const SPRING_CONFIG = { damping: 18, stiffness: 260, mass: 0.8 } as const;

export const LIFT_SCALE = 1.12;
