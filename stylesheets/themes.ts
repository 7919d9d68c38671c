const lightColors = {
  brand: '#0074A8',
  onBrand: '#FFFFFF',
  onBrandMuted: '#E3F4FC',
  onBrandAlert: '#FFF2B8',
  brandSelected: '#005880',
  background: '#FFFFFF',
  surface: '#EBF5F9',
  text: '#0C1B23',
  textMuted: '#4F6470',
  primary: '#006C9D',
  onPrimary: '#FFFFFF',
  outline: '#6F8490',
  divider: '#CBD9E0',
  success: '#17703F',
  warning: '#8A5600',
  error: '#B8261E',
  inputBackground: '#FFFFFF',
  inputSelection: '#3FA3D4',
  scrim: '#04141CB3',
  sand: '#F3E5C3',
  sandShade: '#D6BC85',
  mapSea: '#CDE8F5',
  mapLand: '#F3EBD3',
  mapCoast: '#7D8F7A',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeName = 'light' | 'dark' | 'night';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  /** The largest multiple of its size at which text is drawn. */
  maxFontScale: number;
  colors: Record<ColorToken, string>;
}

const darkColors: Theme['colors'] = {
  brand: '#006594',
  onBrand: '#FFFFFF',
  onBrandMuted: '#D2ECF8',
  onBrandAlert: '#FFE8A0',
  brandSelected: '#00486B',
  background: '#080C0F',
  surface: '#15222A',
  text: '#EEF5F8',
  textMuted: '#9DB1BC',
  primary: '#55C3F0',
  onPrimary: '#04202D',
  outline: '#667D8A',
  divider: '#2A3A44',
  success: '#62D295',
  warning: '#F0B955',
  error: '#FF8F85',
  inputBackground: '#080C0F',
  inputSelection: '#2A86B3',
  scrim: '#000000BF',
  sand: '#3A3323',
  sandShade: '#66583A',
  mapSea: '#0B2635',
  mapLand: '#35403A',
  mapCoast: '#8A9C90',
};

/** Green and blue are 0 in every color: short wavelengths disturb turtles. */
const nightColors: Theme['colors'] = {
  brand: '#1A0000',
  onBrand: '#FF0000',
  onBrandMuted: '#F20000',
  onBrandAlert: '#FF0000',
  brandSelected: '#000000',
  background: '#000000',
  surface: '#140000',
  text: '#FF0000',
  textMuted: '#F00000',
  primary: '#FF0000',
  onPrimary: '#000000',
  outline: '#C00000',
  divider: '#4D0000',
  success: '#FF0000',
  warning: '#FF0000',
  error: '#FF0000',
  inputBackground: '#000000',
  inputSelection: '#990000',
  scrim: '#000000D9',
  sand: '#1F0000',
  sandShade: '#660000',
  mapSea: '#000000',
  mapLand: '#380000',
  mapCoast: '#C00000',
};

export const THEMES: Record<ThemeName, Theme> = {
  light: {name: 'light', isDark: false, maxFontScale: 2, colors: lightColors},
  dark: {name: 'dark', isDark: true, maxFontScale: 2, colors: darkColors},
  night: {name: 'night', isDark: true, maxFontScale: 2, colors: nightColors},
};

/** Remaps the page colors, so that generic components render on the brand color. */
export function createBrandTheme(theme: Theme = THEMES.light): Theme {
  const {brand, brandSelected, onBrand, onBrandAlert, onBrandMuted} =
    theme.colors;
  return {
    ...theme,
    colors: {
      ...theme.colors,
      background: brand,
      surface: brandSelected,
      text: onBrand,
      textMuted: onBrandMuted,
      primary: onBrand,
      onPrimary: brandSelected,
      outline: onBrandMuted,
      divider: brandSelected,
      success: onBrand,
      warning: onBrandAlert,
      error: onBrandAlert,
      inputBackground: brandSelected,
    },
  };
}

/** For a footer or an overlay: it does not scroll, so it must leave room for the page. */
export function createFixedBarTheme(theme: Theme = THEMES.light): Theme {
  return {...theme, maxFontScale: 1.3};
}
