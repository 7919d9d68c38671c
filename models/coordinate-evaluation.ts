import type {Angle, AnglePair} from './coordinate-grammar';
import type {Axis} from './coordinate-tokens';
import type {Coordinates} from './location';

export type CoordinateErrorCode =
  | 'empty'
  | 'unrecognized'
  /** Only one of latitude and longitude. */
  | 'incomplete'
  /** The separators or hemispheres allow several readings. */
  | 'ambiguous'
  /** In range only with the longitude first. */
  | 'swapped'
  /** Degrees and minutes without a separator, such as NMEA's `1732.328`. */
  | 'packed_degrees'
  | 'out_of_range'
  /** Minutes or seconds of 60 or more. */
  | 'invalid_minutes'
  | 'conflicting_hemispheres'
  /** UTM, MGRS, a plus code or a three-word address. */
  | 'unsupported_grid'
  | 'link_without_position'
  /** 0, 0: what devices report when they have no fix. */
  | 'zero_position';

export interface CoordinateError {
  code: CoordinateErrorCode;
  /** The probable intent, for the user to confirm. */
  suggestion: Coordinates | null;
}

export type CoordinateResult =
  {success: true; data: Coordinates} | {success: false; error: CoordinateError};

export function createFailure(
  code: CoordinateErrorCode,
  suggestion: Coordinates | null = null,
): CoordinateResult {
  return {success: false, error: {code, suggestion}};
}

function isInRange({latitude, longitude}: Coordinates): boolean {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

function getAxis(angle: Angle): Axis | undefined {
  return (angle.hemisphere ?? angle.label)?.axis;
}

function getPartValues(angle: Angle): number[] {
  return angle.parts.map(part => part.value);
}

/** Splits `ddmm.mmm` or `ddmmss`. The result is `[NaN]` for any other angle. */
function unpackPartValues({parts}: Angle): number[] {
  const text = parts.map(part => part.text.replace(',', '.')).join(' ');
  const match =
    /^(\d{2,3})([0-5]\d(?:\.\d+)?)$/.exec(text) ??
    /^(\d{2,3})([0-5]\d)([0-5]\d(?:\.\d+)?)$/.exec(text);
  return match ? match.slice(1).map(Number) : [NaN];
}

function computeCoordinates(
  [first, second]: AnglePair,
  getValues: (angle: Angle) => number[],
): Coordinates {
  const computeDegrees = (angle: Angle): number => {
    const [degrees = NaN, minutes = 0, seconds = 0] = getValues(angle);
    const sign = (angle.sign ?? angle.hemisphere)?.sign ?? 1;
    // Adding 0 turns negative zero into zero.
    return sign * (degrees + minutes / 60 + seconds / 3600) + 0;
  };
  return getAxis(first) === 'longitude' || getAxis(second) === 'latitude'
    ? {latitude: computeDegrees(second), longitude: computeDegrees(first)}
    : {latitude: computeDegrees(first), longitude: computeDegrees(second)};
}

function hasConflict({hemisphere, label, sign}: Angle): boolean {
  return (
    hemisphere !== undefined &&
    ((sign ?? hemisphere).sign !== hemisphere.sign ||
      (label ?? hemisphere).axis !== hemisphere.axis)
  );
}

export function hasValidMinutes({parts}: Angle): boolean {
  return parts.every((part, index) => index === 0 || part.value < 60);
}

/** Converts a pair to decimal degrees, or names the reason why it is no position. */
export function evaluateAnglePair(pair: AnglePair): CoordinateResult {
  if (pair.flatMap(getPartValues).some(Number.isNaN)) {
    return createFailure('ambiguous');
  }
  if (!pair.every(hasValidMinutes)) {
    return createFailure('invalid_minutes');
  }
  const [firstAxis, secondAxis] = pair.map(getAxis);
  if (firstAxis && firstAxis === secondAxis) {
    return createFailure('conflicting_hemispheres');
  }

  const data = computeCoordinates(pair, getPartValues);
  if (pair.some(hasConflict)) {
    return createFailure(
      'conflicting_hemispheres',
      isInRange(data) ? data : null,
    );
  }
  if (isInRange(data)) {
    return data.latitude === 0 && data.longitude === 0
      ? createFailure('zero_position')
      : {success: true, data};
  }
  const swapped = {latitude: data.longitude, longitude: data.latitude};
  if (isInRange(swapped) && !pair.some(angle => angle.hemisphere)) {
    return createFailure('swapped', swapped);
  }
  const unpacked = computeCoordinates(pair, unpackPartValues);
  return isInRange(unpacked) &&
    pair.some(angle => angle.hemisphere ?? angle.sign)
    ? createFailure('packed_degrees', unpacked)
    : createFailure('out_of_range');
}
