import type { Config } from 'tailwindcss';

import { colors, fonts, GUTTER } from './constants/theme';

export default {
  content: ['./App.tsx', './app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  // The preset is CommonJS and its declaration file is not a module.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  presets: [require('nativewind/preset')],
  // With the default, 'media', NativeWind throws at start in the browser preview.
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: {
      onest: [fonts.regular],
      'onest-medium': [fonts.medium],
      'onest-semibold': [fonts.semibold],
    },
    fontSize: {
      display: ['40px', '48px'],
      title: ['30px', '38px'],
      headline: ['24px', '31px'],
      heading: ['20px', '26px'],
      subheading: ['17px', '23px'],
      body: ['15px', '21px'],
      detail: ['14px', '20px'],
      caption: ['12px', '16px'],
    },
    extend: {
      spacing: { gutter: `${GUTTER}px` },
      borderRadius: { card: '16px', field: '12px', sheet: '25px' },
    },
  },
} satisfies Config;
