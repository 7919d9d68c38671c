/** Sizes in dp. */
export const PAGE_PADDING = 16;
export const BORDER_RADIUS = 5;
export const MIN_TOUCH_SIZE = 48;

/** PostScript names. Android needs one font family per weight. */
export const FONTS = {
  regular: 'SourceSans3-Regular',
  italic: 'SourceSans3-Italic',
  semiBold: 'SourceSans3-SemiBold',
  bold: 'SourceSans3-Bold',
} as const;

export type FontName = keyof typeof FONTS;
