import styled from 'styled-components/native';
import {type FontName, FONTS} from './metrics';
import type {ColorToken} from './themes';

interface TextStyleProps {
  $color?: ColorToken;
  $font?: FontName;
  $align?: 'center' | 'right';
}

export const BodyText = styled.Text.attrs<TextStyleProps>(
  ({theme, maxFontSizeMultiplier = theme.maxFontScale}) => ({
    maxFontSizeMultiplier,
  }),
)`
  flex-shrink: 1;
  color: ${({theme, $color = 'text'}) => theme.colors[$color]};
  font-family: ${({$font = 'regular'}) => FONTS[$font]};
  font-size: 16px;
  line-height: 22px;
  text-align: ${({$align = 'left'}) => $align};
`;

export const CaptionText = styled(BodyText)`
  color: ${({theme, $color = 'textMuted'}) => theme.colors[$color]};
  font-size: 13px;
  line-height: 18px;
`;

export const RowTitle = styled(BodyText)`
  font-family: ${FONTS.semiBold};
`;

export const SectionTitle = styled(RowTitle).attrs({
  role: 'heading',
  'aria-level': 2,
} as const)`
  font-size: 18px;
  line-height: 24px;
`;

/** Both platforms scale their own titles less than body text. */
const MAX_DISPLAY_FONT_SCALE = 1.5;

/** A large figure, or a title that is not a heading. */
export const DisplayText = styled(BodyText).attrs(
  ({maxFontSizeMultiplier}) => ({
    maxFontSizeMultiplier: Math.min(
      maxFontSizeMultiplier ?? Infinity,
      MAX_DISPLAY_FONT_SCALE,
    ),
  }),
)`
  color: ${({theme, $color = 'primary'}) => theme.colors[$color]};
  font-family: ${FONTS.bold};
  font-size: 25px;
  line-height: 32px;
`;

export const PageTitle = styled(DisplayText).attrs({role: 'heading'})``;
