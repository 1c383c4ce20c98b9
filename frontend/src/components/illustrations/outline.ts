import { colors } from '@/constants/theme';

/** SVG stroke props shared by every illustration. */
export const OUTLINE = { stroke: colors.text, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
