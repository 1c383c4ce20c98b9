import kebabCase from 'lodash/kebabCase';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { colors, fonts, fontSizes, radii } from './src/constants/theme';

const REM_PX = 16;

function convertKeysToKebabCase<Value>(tokens: Record<string, Value>): Record<string, Value> {
  return mapKeys(tokens, (_value, name) => kebabCase(name));
}

function convertRemToPx(length: string): string {
  return length.endsWith('rem') ? `${parseFloat(length) * REM_PX}px` : length;
}

// Only font sizes are in rem: the user's text size scales text and leaves spacing unchanged.
export default {
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings are not a module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...convertKeysToKebabCase(colors) },
    spacing: mapValues(defaultTheme.spacing, convertRemToPx),
    borderRadius: { none: '0px', full: '9999px', ...mapValues(radii, (radius) => `${radius}px`) },
    extend: {
      fontFamily: convertKeysToKebabCase(mapValues(fonts, (family) => [family])),
      fontSize: mapValues(fontSizes, ({ size, lineHeight }): [string, string] => [
        `${size / REM_PX}rem`,
        `${lineHeight / REM_PX}rem`,
      ]),
    },
  },
} satisfies Config;
