import type {KnownSpeciesCode} from '../../models/species-codes';

/** The identifying marks of a profile, clockwise around the drawing. */
export const MARK_IDS = ['head', 'back', 'outline', 'flippers'] as const;

/** Percentages of the drawing's size, from its top left corner. */
type PositionByMark = Record<(typeof MARK_IDS)[number], [x: number, y: number]>;

export const MARKER_POSITIONS: PositionByMark = {
  head: [70, 6],
  back: [89, 76],
  outline: [12, 82],
  flippers: [7, 13],
};

export const TARGET_POSITIONS: Record<KnownSpeciesCode, PositionByMark> = {
  Cm: {
    head: [52.4, 8.6],
    back: [65, 60],
    outline: [30.5, 71],
    flippers: [10.8, 27],
  },
  Cc: {
    head: [54, 7.6],
    back: [63, 64],
    outline: [30.5, 71],
    flippers: [10.8, 29.8],
  },
  Ei: {
    head: [52, 7.4],
    back: [63, 61],
    outline: [31.5, 71.5],
    flippers: [13.6, 27.4],
  },
  Lo: {
    head: [53.2, 9],
    back: [66, 64],
    outline: [27, 71],
    flippers: [12.6, 23.6],
  },
  Lk: {
    head: [53.4, 8.8],
    back: [66, 64],
    outline: [24.5, 72],
    flippers: [13.8, 22.2],
  },
  Dc: {
    head: [52, 11.6],
    back: [63.4, 64],
    outline: [34, 68],
    flippers: [13, 28],
  },
  Nd: {
    head: [52.6, 8.2],
    back: [64, 63],
    outline: [29.5, 73],
    flippers: [13.2, 23.3],
  },
};
