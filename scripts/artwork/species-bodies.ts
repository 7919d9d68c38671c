import type {KnownSpeciesCode} from '../../models/species-codes';
import type {FlipperPose, FlipperTemplate} from './flippers';
import type {HeadAnatomy} from './head-geometry';
import type {SkinColors} from './skin';

interface BodyStyle {
  head: HeadAnatomy;
  frontFlipper: FlipperPose;
  rearFlipper: FlipperPose;
  /** Per flipper. */
  clawCount: number;
  /** Multiplies brightness in the night variant, so that dark and pale species both stay legible. */
  nightGain: number;
  colors: SkinColors & {beak: string};
}

const LONG_FLIPPER: FlipperTemplate = {
  leadingEdgePath:
    'M-20 -22C30 -30 80 -70 140 -70C190 -70 240 -36 290 24C345 90 384 190 386 282Q386 294 379 292',
  trailingEdgePath:
    'M20 90C60 62 92 34 120 40C142 46 152 74 180 100C218 135 260 156 298 194C335 231 356 272 379 292',
  scaleRows: [
    {chord: 0.07, count: 14, endSpan: 0.94},
    {chord: 0.24, count: 10, endSpan: 0.83},
    {chord: 0.42, count: 10, endSpan: 0.77},
    {chord: 0.56, count: 11, endSpan: 0.62},
    {chord: 0.68, count: 13, endSpan: 0.68},
    {chord: 0.86, count: 12, endSpan: 0.9},
  ],
  clawSpans: [0.54, 0.66],
};

const BROAD_FLIPPER: FlipperTemplate = {
  ...LONG_FLIPPER,
  leadingEdgePath:
    'M-20 -22C30 -32 76 -70 134 -70C184 -70 232 -40 276 10C326 68 360 150 362 228Q362 242 353 240',
  trailingEdgePath:
    'M20 96C58 68 88 40 116 46C138 52 148 78 174 102C208 133 244 146 280 174C312 200 330 230 353 240',
};

/** The flatback has a field of very small scales between the digits and the trailing edge. */
const FINE_SCALED_FLIPPER: FlipperTemplate = {
  ...BROAD_FLIPPER,
  scaleRows: [
    {chord: 0.07, count: 17, endSpan: 0.97},
    {chord: 0.24, count: 13, endSpan: 0.9},
    {chord: 0.4, count: 17, endSpan: 0.84},
    {chord: 0.52, count: 16, endSpan: 0.78},
    {chord: 0.63, count: 16, endSpan: 0.76},
    {chord: 0.75, count: 16, endSpan: 0.78},
    {chord: 0.92, count: 13, endSpan: 0.93},
  ],
};

const REAR_FLIPPER: FlipperTemplate = {
  leadingEdgePath: 'M30 -40C84 -8 122 50 126 116C128 150 124 184 106 188',
  trailingEdgePath: 'M-56 10C-42 56 -44 112 -10 140C22 164 76 192 106 188',
  scaleRows: [
    {chord: 0.07, count: 8, endSpan: 0.93},
    {chord: 0.25, count: 7, endSpan: 0.84},
    {chord: 0.42, count: 8, endSpan: 0.8},
    {chord: 0.58, count: 8, endSpan: 0.72},
    {chord: 0.73, count: 7, endSpan: 0.68},
    {chord: 0.92, count: 8, endSpan: 0.88},
  ],
  clawSpans: [0.6, 0.74],
};

const LEATHERBACK_FLIPPER: FlipperTemplate = {
  leadingEdgePath:
    'M-20 -30C36 -38 84 -78 146 -78C196 -78 250 -36 298 36C366 138 398 290 396 420Q395 444 386 444',
  trailingEdgePath:
    'M20 110C62 76 100 42 128 50C154 58 162 96 190 136C222 182 266 222 302 286C338 350 362 432 386 444',
  scaleRows: [],
  clawSpans: [],
};

const ROUNDED_HEAD_PATH =
  'M0 0C26 0 46 8 62 21C86 39 100 54 100 70C100 92 56 102 0 102';
const TRIANGULAR_HEAD_PATH =
  'M0 -2C18 -2 38 8 56 21C80 38 100 56 100 73C100 94 56 102 0 102';
const BEAKED_HEAD_PATH =
  'M0 -11C14 -11 24 0 44 14C72 33 100 52 100 72C100 93 56 102 0 102';

export const BODY_BY_SPECIES: Record<KnownSpeciesCode, BodyStyle> = {
  Cm: {
    head: {outlinePath: ROUNDED_HEAD_PATH, top: 54, length: 138, halfWidth: 58},
    frontFlipper: {
      template: LONG_FLIPPER,
      origin: [96, 256],
      scale: 0.99,
      rotationDegrees: 0,
    },
    rearFlipper: {
      template: REAR_FLIPPER,
      origin: [122, 776],
      scale: 0.98,
      rotationDegrees: 2,
    },
    clawCount: 1,
    nightGain: 1.5,
    colors: {
      skin: '#9a9172',
      seam: '#e0d6ae',
      scale: '#4a402a',
      scaleCenter: '#77603a',
      beak: '#8d8160',
    },
  },
  Cc: {
    head: {
      outlinePath: TRIANGULAR_HEAD_PATH,
      top: 26,
      length: 204,
      halfWidth: 94,
    },
    frontFlipper: {
      template: BROAD_FLIPPER,
      origin: [122, 316],
      scale: 0.97,
      rotationDegrees: -2,
    },
    rearFlipper: {
      template: REAR_FLIPPER,
      origin: [120, 796],
      scale: 0.96,
      rotationDegrees: -2,
    },
    clawCount: 2,
    nightGain: 1.55,
    colors: {
      skin: '#d0a662',
      seam: '#f0d490',
      scale: '#94491f',
      scaleCenter: '#6e2e14',
      beak: '#d2aa62',
    },
  },
  Ei: {
    head: {outlinePath: BEAKED_HEAD_PATH, top: 54, length: 148, halfWidth: 54},
    frontFlipper: {
      template: LONG_FLIPPER,
      origin: [88, 278],
      scale: 0.94,
      rotationDegrees: -4,
    },
    rearFlipper: {
      template: REAR_FLIPPER,
      origin: [124, 786],
      scale: 0.92,
      rotationDegrees: -4,
    },
    clawCount: 2,
    nightGain: 1.45,
    colors: {
      skin: '#c2a86c',
      seam: '#f0dea4',
      scale: '#40261a',
      scaleCenter: '#1c120e',
      beak: '#c9a558',
    },
  },
  Lo: {
    head: {
      outlinePath: TRIANGULAR_HEAD_PATH,
      top: 50,
      length: 166,
      halfWidth: 74,
    },
    frontFlipper: {
      template: BROAD_FLIPPER,
      origin: [116, 288],
      scale: 0.93,
      rotationDegrees: -10,
    },
    rearFlipper: {
      template: REAR_FLIPPER,
      origin: [146, 784],
      scale: 0.92,
      rotationDegrees: 0,
    },
    clawCount: 2,
    nightGain: 1.45,
    colors: {
      skin: '#9ea084',
      seam: '#c6c7a4',
      scale: '#5c6149',
      scaleCenter: '#464b3a',
      beak: '#c0b884',
    },
  },
  Lk: {
    head: {
      outlinePath: TRIANGULAR_HEAD_PATH,
      top: 46,
      length: 178,
      halfWidth: 81,
    },
    frontFlipper: {
      template: BROAD_FLIPPER,
      origin: [124, 292],
      scale: 0.88,
      rotationDegrees: -15,
    },
    rearFlipper: {
      template: REAR_FLIPPER,
      origin: [160, 796],
      scale: 0.9,
      rotationDegrees: 0,
    },
    clawCount: 1,
    nightGain: 1.12,
    colors: {
      skin: '#c4c6b8',
      seam: '#e8e7d6',
      scale: '#8a938c',
      scaleCenter: '#6c7772',
      beak: '#ddd2a6',
    },
  },
  Dc: {
    head: {outlinePath: ROUNDED_HEAD_PATH, top: 30, length: 146, halfWidth: 72},
    frontFlipper: {
      template: LEATHERBACK_FLIPPER,
      origin: [92, 240],
      scale: 1,
      rotationDegrees: 0,
    },
    rearFlipper: {
      template: REAR_FLIPPER,
      origin: [84, 756],
      scale: 1.1,
      rotationDegrees: 0,
    },
    clawCount: 0,
    nightGain: 1.9,
    colors: {
      skin: '#343d46',
      seam: '#8797a4',
      scale: '#28323c',
      scaleCenter: '#28323c',
      beak: '#36424e',
    },
  },
  Nd: {
    head: {outlinePath: ROUNDED_HEAD_PATH, top: 46, length: 150, halfWidth: 64},
    frontFlipper: {
      template: FINE_SCALED_FLIPPER,
      origin: [108, 268],
      scale: 0.94,
      rotationDegrees: -6,
    },
    rearFlipper: {
      template: REAR_FLIPPER,
      origin: [140, 800],
      scale: 0.9,
      rotationDegrees: 0,
    },
    clawCount: 1,
    nightGain: 1.12,
    colors: {
      skin: '#b9b498',
      seam: '#e2dcbc',
      scale: '#7f8068',
      scaleCenter: '#686b56',
      beak: '#d2c69a',
    },
  },
};
