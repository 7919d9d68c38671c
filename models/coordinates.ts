import {
  type CoordinateResult,
  createFailure,
  evaluateAnglePair,
  hasValidMinutes,
} from './coordinate-evaluation';
import {
  type AnglePair,
  getDecimalCount,
  readAnglePairs,
  readAngles,
} from './coordinate-grammar';
import {
  extractLinkPosition,
  GRID_REFERENCE_PATTERN,
  LINK_PATTERN,
} from './coordinate-references';
import {normalizeCharacters, tokenizeCoordinates} from './coordinate-tokens';

export type {CoordinateError} from './coordinate-evaluation';

/** Longer than any map link. */
const MAX_INPUT_LENGTH = 4000;

/** `17 32 149 49` is degrees and minutes, or decimals whose separator is missing. */
function hasOnlyUnmarkedIntegers(pair: AnglePair): boolean {
  return pair.every(
    angle =>
      angle.parts.length === 2 &&
      angle.unitCount === 0 &&
      getDecimalCount(angle) === 0 &&
      !angle.hemisphere,
  );
}

function parseAngles(text: string): CoordinateResult {
  const tokens = tokenizeCoordinates(text).filter(
    token => token.kind !== 'keyword',
  );
  const pairs = readAnglePairs(tokens, 0).filter(
    ([, second]) => second.endIndex === tokens.length,
  );
  const isSingleAngle = readAngles(tokens, 0).some(
    angle => angle.endIndex === tokens.length && hasValidMinutes(angle),
  );
  const [pair] = pairs;
  if (pair) {
    return pairs.length > 1 || isSingleAngle || hasOnlyUnmarkedIntegers(pair)
      ? createFailure('ambiguous')
      : evaluateAnglePair(pair);
  }
  if (isSingleAngle) {
    const canBePair = /^-?\d+,(?:\d{1,3}|\d+,\d+)$/.test(text);
    return createFailure(canBePair ? 'ambiguous' : 'incomplete');
  }
  const hasOnlyKnownTokens = tokens.every(token => token.kind !== 'unknown');
  const numberCount = tokens.filter(token => token.kind === 'number').length;
  return createFailure(
    hasOnlyKnownTokens && numberCount > 1 ? 'ambiguous' : 'unrecognized',
  );
}

function parseLink(link: string): CoordinateResult {
  const position = extractLinkPosition(link);
  if (!position) {
    return createFailure('link_without_position');
  }
  const result = parseAngles(position.text);
  return result.success && !position.isExact
    ? createFailure('link_without_position', result.data)
    : result;
}

/**
 * Parses a position typed as decimal degrees, as degrees with minutes and
 * seconds, or as a map link. Text with several readings is an error.
 */
export function parseCoordinates(text: string): CoordinateResult {
  if (text.length > MAX_INPUT_LENGTH) {
    return createFailure('unrecognized');
  }
  const normalizedText = normalizeCharacters(text).replace(/\s+/g, ' ').trim();
  if (normalizedText === '') {
    return createFailure('empty');
  }
  const linkIndex = normalizedText.search(LINK_PATTERN);
  if (linkIndex >= 0) {
    return parseLink(normalizedText.slice(linkIndex));
  }
  if (GRID_REFERENCE_PATTERN.test(normalizedText)) {
    return createFailure('unsupported_grid');
  }
  return parseAngles(
    normalizedText
      .replace(/^"(.*)"$/, '$1')
      // A heading in the default order, a leading "@", a trailing separator or accuracy.
      .replace(
        /^lat[a-z]*[ ,/-]{0,3}l[on][a-z]*|^@|[,;]$|\(?± ?\d+ ?m\)?$/gi,
        '',
      )
      // Phone keyboards insert a space after a full stop.
      .replace(/(?<![\d.,])(\d+) ?\. (?=\d+(?![\d.]))/g, '$1.'),
  );
}
