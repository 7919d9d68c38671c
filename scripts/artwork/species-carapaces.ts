import type {KnownSpeciesCode} from '../../models/species-codes';
import type {HardCarapaceStyle} from './hard-carapace';

export type HardShelledSpeciesCode = Exclude<KnownSpeciesCode, 'Dc'>;

/**
 * With five or more costal pairs the first pair touches the nuchal scute. With
 * four, the wide first vertebral separates them.
 */
export const CARAPACE_BY_SPECIES: Record<
  HardShelledSpeciesCode,
  HardCarapaceStyle
> = {
  Cm: {
    outlinePath:
      'M0 230C24 230 44 224 70 232C180 266 250 380 250 520C250 690 130 840 0 892',
    marginalWidths: {front: 28, side: 33, rear: 48},
    serration: 0,
    vertebralRimFractions: [0.115, 0.885],
    junctions: [
      [52, 346],
      [82, 410, 0.32],
      [54, 476],
      [83, 542, 0.52],
      [52, 608],
      [73, 666, 0.715],
      [40, 734],
    ],
    colors: {
      base: '#504424',
      center: '#8f632e',
      marginal: '#574e2a',
      seam: '#c9bc8a',
    },
    streaks: [
      {color: '#c2ad5e', opacity: 0.5, count: 20, width: 8, length: 0.75},
      {color: '#2a2812', opacity: 0.55, count: 22, width: 7, length: 0.4},
    ],
  },
  Cc: {
    outlinePath:
      'M0 290C30 290 54 280 86 288C190 316 254 400 252 520C250 680 130 830 0 918',
    marginalWidths: {front: 30, side: 35, rear: 54},
    serration: 6,
    vertebralRimFractions: [0.04, 0.895],
    junctions: [
      [62, 380, 0.215],
      [47, 422],
      [72, 478, 0.395],
      [48, 534],
      [72, 592, 0.57],
      [46, 648],
      [62, 702, 0.74],
      [36, 764],
    ],
    colors: {
      base: '#72301a',
      center: '#ad5a28',
      marginal: '#a8662c',
      seam: '#260f07',
    },
    streaks: [
      {color: '#d68c42', opacity: 0.26, count: 16, width: 10, length: 0.65},
      {color: '#4a1a0c', opacity: 0.26, count: 18, width: 9, length: 0.5},
    ],
  },
  Ei: {
    outlinePath:
      'M0 250C22 250 40 244 64 252C160 284 222 390 222 530C222 690 120 820 0 906',
    marginalWidths: {front: 28, side: 29, rear: 54},
    serration: 16,
    vertebralRimFractions: [0.115, 0.885],
    junctions: [
      [56, 346],
      [76, 418, 0.31],
      [56, 470],
      [77, 542, 0.51],
      [54, 594],
      [66, 660, 0.7],
      [42, 712],
    ],
    isImbricate: true,
    colors: {
      base: '#b06a1e',
      center: '#e0a63e',
      marginal: '#b87826',
      seam: '#2c160a',
    },
    streaks: [
      {color: '#7c2f10', opacity: 0.7, count: 15, width: 15, length: 0.7},
      {color: '#2a130a', opacity: 0.78, count: 17, width: 14, length: 0.45},
      {color: '#f6d072', opacity: 0.6, count: 9, width: 5, length: 0.65},
    ],
  },
  Lo: {
    outlinePath:
      'M0 266C28 266 50 258 80 266C206 298 292 400 292 540C292 700 150 822 0 872',
    marginalWidths: {front: 28, side: 38, rear: 46},
    serration: 3,
    vertebralRimFractions: [0.04, 0.915],
    junctions: [
      [51, 354, 0.19],
      [39, 388],
      [53, 420, 0.325],
      [54, 472, 0.445],
      [40, 504],
      [54, 538, 0.565],
      [53, 592, 0.685],
      [38, 626],
      [50, 672, 0.8],
      [30, 734],
    ],
    colors: {
      base: '#5a5c3e',
      center: '#87875a',
      marginal: '#7a7a54',
      seam: '#1a1f0e',
    },
    streaks: [
      {color: '#a4ab68', opacity: 0.18, count: 14, width: 13, length: 0.4},
      {color: '#323b1e', opacity: 0.16, count: 16, width: 11, length: 0.35},
    ],
  },
  Lk: {
    outlinePath:
      'M0 278C30 278 54 268 86 276C220 308 306 420 306 566C306 736 170 856 0 872',
    marginalWidths: {front: 28, side: 46, rear: 46},
    serration: 1.5,
    vertebralRimFractions: [0.04, 0.905],
    junctions: [
      [56, 362, 0.195],
      [42, 404],
      [61, 458, 0.375],
      [42, 512],
      [61, 568, 0.555],
      [41, 622],
      [57, 676, 0.735],
      [34, 734],
    ],
    colors: {
      base: '#6f7b77',
      center: '#9ca7a0',
      marginal: '#939c92',
      seam: '#222a29',
    },
    streaks: [
      {color: '#c2c9be', opacity: 0.16, count: 14, width: 14, length: 0.35},
      {color: '#4a5654', opacity: 0.14, count: 16, width: 11, length: 0.3},
    ],
  },
  Nd: {
    outlinePath:
      'M0 244C26 244 48 234 76 242C196 276 266 400 266 556C266 730 150 872 0 892',
    marginalWidths: {front: 28, side: 40, rear: 44},
    serration: 0,
    vertebralRimFractions: [0.11, 0.885],
    junctions: [
      [48, 362],
      [72, 426, 0.32],
      [50, 492],
      [73, 558, 0.51],
      [48, 624],
      [66, 684, 0.705],
      [39, 750],
    ],
    isFlat: true,
    colors: {
      base: '#88866a',
      center: '#a19e7e',
      marginal: '#b3ab86',
      seam: '#383626',
    },
    streaks: [
      {color: '#c4c09c', opacity: 0.14, count: 12, width: 16, length: 0.4},
    ],
  },
};
