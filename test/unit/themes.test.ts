import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import {
  type ColorToken,
  createBrandTheme,
  THEMES,
} from '../../stylesheets/themes';

extend([a11yPlugin]);

const TEXT_TOKENS: ColorToken[] = [
  'text',
  'textMuted',
  'primary',
  'success',
  'warning',
  'error',
];

/** Foreground, background, and the contrast that WCAG AA requires of them. */
const COLOR_PAIRS = [
  ...TEXT_TOKENS.flatMap(token =>
    (['background', 'surface', 'inputBackground'] as const).map(
      background => [token, background, 4.5] as const,
    ),
  ),
  ['onPrimary', 'primary', 4.5],
  ['outline', 'background', 3],
] as const;

describe.each(Object.values(THEMES))('the $name theme', theme => {
  test.each([
    ['a page', theme],
    ['the brand color', createBrandTheme(theme)],
  ])('meets WCAG AA on %s', (_description, {colors}) => {
    expect(
      COLOR_PAIRS.filter(
        ([foreground, background, minContrast]) =>
          colord(colors[foreground]).contrast(colors[background]) < minContrast,
      ),
    ).toEqual([]);
  });
});
