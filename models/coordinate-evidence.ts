import {evaluateAnglePair} from './coordinate-evaluation';
import {
  type Angle,
  type AnglePair,
  getDecimalCount,
} from './coordinate-grammar';
import type {Token} from './coordinate-tokens';

const MEASUREMENT_UNIT_PATTERN =
  /^(?:[ckm]?m|k?g|lbs?|ft|[cf%]|met(?:er|re|ro)s?|mètres?|eggs|oeufs|huevos)$/i;
const MEASUREMENT_NAME_PATTERN = /^(?:[cs]c[lw]|[la]cc|temp[a-zé]*)$/i;

/** No sea turtle has been recorded nearer to a pole. */
const MAX_TURTLE_LATITUDE = 72;

function getDegrees(angle: Angle): number {
  return angle.parts[0]?.value ?? NaN;
}

/** Whole degrees disclose no more than `regionCode` does. */
function isFinerThanDegree(angle: Angle): boolean {
  const minutes = angle.parts[1];
  return minutes
    ? angle.unitCount > 0 || angle.parts.length > 2 || minutes.text.length > 1
    : getDecimalCount(angle) > 0;
}

/** True when the pair is a position as written, or after a swap or another correction. */
function hasReading(pair: AnglePair): boolean {
  const result = evaluateAnglePair(pair);
  return result.success || result.error.suggestion !== null;
}

/** `1,250` or `12.300`: more probably a count with a thousands separator. */
function isGroupedCount({parts, sign}: Angle): boolean {
  return (
    !sign && /^(?:[1-9],\d{3}|[1-9]\d?[.,]\d\d0)$/.test(parts[0]?.text ?? '')
  );
}

function isProbableWithHemispheres(
  pair: AnglePair,
  pairTokens: readonly Token[],
): boolean {
  if (pair.some(angle => getDegrees(angle) > 360)) {
    // Tags such as N1234 E5612 have the shape of packed degrees and minutes.
    const hasSuffixes = pairTokens[0]?.kind === 'number';
    return (hasSuffixes || pair.every(isFinerThanDegree)) && hasReading(pair);
  }
  const isTimeOfDay =
    pairTokens.some(token => token.text === ':') &&
    pair.every(angle => angle.parts.length === 2 && !getDecimalCount(angle));
  return (
    pair[0].hemisphere?.axis !== pair[1].hemisphere?.axis &&
    pair.every(angle => isFinerThanDegree(angle) || angle.unitCount > 0) &&
    pair.some(isFinerThanDegree) &&
    !isTimeOfDay
  );
}

/**
 * Two plain decimals. The fewer decimals they have, the less they must resemble
 * carapace lengths, temperatures or tide heights.
 */
function isProbableDecimalPair(pair: AnglePair): boolean {
  const decimalCount = Math.min(...pair.map(getDecimalCount));
  if (decimalCount >= 3 || pair.some(angle => getDecimalCount(angle) >= 4)) {
    return !pair.every(isGroupedCount);
  }
  const latitude = getDegrees(pair[0]);
  const longitude = getDegrees(pair[1]);
  if (latitude > MAX_TURTLE_LATITUDE) {
    return pair.every(angle => angle.sign) && decimalCount === 2;
  }
  if (pair.some(angle => angle.sign?.sign === -1)) {
    return Math.max(latitude, longitude) >= (decimalCount === 2 ? 5 : 30);
  }
  // Paired measurements of one animal or nest are of similar magnitude.
  return decimalCount === 2 && longitude >= 50 && longitude >= 2 * latitude;
}

/** Minutes without units or hemispheres, which dates, times and phone numbers resemble. */
function isProbableSexagesimalPair(pair: AnglePair): boolean {
  const decimalCount = Math.min(...pair.map(getDecimalCount));
  const hasMinusSign = pair.some(angle => angle.sign?.sign === -1);
  if (pair.every(angle => angle.parts.length === 3)) {
    return decimalCount > 0 || pair.every(angle => angle.sign?.sign === -1);
  }
  if (pair.every(angle => angle.unitCount > 0)) {
    return decimalCount > 0 || hasMinusSign;
  }
  return decimalCount >= (hasMinusSign ? 2 : 3);
}

/** Decides whether a pair that starts at `tokens[startIndex]` in free text is a position. */
export function isProbablePosition(
  pair: AnglePair,
  tokens: readonly Token[],
  startIndex: number,
): boolean {
  const {endIndex} = pair[1];
  if (pair.every(angle => angle.label)) {
    return (
      pair[0].label?.axis !== pair[1].label?.axis &&
      pair.some(isFinerThanDegree)
    );
  }
  if (pair.every(angle => angle.hemisphere)) {
    return isProbableWithHemispheres(pair, tokens.slice(startIndex, endIndex));
  }
  if (pair.every(angle => angle.unitCount > 1)) {
    return true;
  }
  if (!pair.every(isFinerThanDegree)) {
    return false;
  }

  const previousTokens = tokens.slice(Math.max(startIndex - 2, 0), startIndex);
  const isMeasurement =
    MEASUREMENT_UNIT_PATTERN.test(tokens[endIndex]?.text ?? '') ||
    previousTokens.some(token => MEASUREMENT_NAME_PATTERN.test(token.text));
  const hasSign = pair.some(angle => angle.sign);
  const decimalCount = Math.min(...pair.map(getDecimalCount));
  if (isMeasurement && decimalCount < (hasSign ? 3 : 4)) {
    return false;
  }
  const hasKeyword =
    tokens[startIndex - 1]?.kind === 'keyword' && decimalCount > 0;
  const hasProbableShape = pair.every(angle => angle.parts.length === 1)
    ? isProbableDecimalPair(pair)
    : isProbableSexagesimalPair(pair);
  return (hasKeyword || hasProbableShape) && hasReading(pair);
}
