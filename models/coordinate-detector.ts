import {isProbablePosition} from './coordinate-evidence';
import {type AnglePair, readAnglePairs} from './coordinate-grammar';
import {
  combinePatterns,
  extractLinkPosition,
  GRID_REFERENCE_PATTERN,
  isMapLink,
  LINK_PATTERN,
} from './coordinate-references';
import {
  normalizeCharacters,
  type Token,
  tokenizeCoordinates,
} from './coordinate-tokens';
import {parseCoordinates} from './coordinates';
import type {Coordinates} from './location';

export interface CoordinateMatch {
  /** `text.slice(startIndex, endIndex)` is the position. */
  startIndex: number;
  endIndex: number;
  /** Null when the text discloses a position that cannot be parsed reliably. */
  coordinates: Coordinates | null;
}

const ALL_LINKS_PATTERN = new RegExp(LINK_PATTERN.source, 'gi');

/** A superset of the evidence that `isProbablePosition` accepts. Text without any is not tokenized. */
const EVIDENCE_PATTERN =
  /\d[.,]\d\d|\d[\s:-]{1,3}\d\d?[\s:-]{1,3}\d\d?[.,]\d|\d\s{0,3}(?:[°*']|(?:d|deg[a-zé]*|grados?|n|s|north|nord|norte|south|sud|sur)(?![a-zà-ÿ']))|(?<![a-zà-ÿ])(?:n|s|north|nord|norte|south|sud|sur)\W{0,4}\d|(?<!\d)-\s{0,3}\d|\blat(?:itude?)?(?![a-z])|gps|wgs|\bpos|coord|loca[lt]i|ubicaci/i;

/** Latitude and longitude that the grammar does not read as a pair. */
const LOOSE_PAIR_PATTERN = combinePatterns([
  // Two values with at least four decimals, a few words apart.
  /-?(?<!\d\.?)(?:1[0-7]\d|\d\d?)[.,]\d{4,20}(?!\.?\d)\D{1,40}(?:1[0-7]\d|\d\d?)[.,]\d{4,20}(?!\.?\d)/,
  // Two values with hemispheres, a few words apart.
  /\b\d\d?(?:[.,]\d|° ?)\d[\d.,'" ]{0,12}(?:[ns]|north|south|nord|sud|norte)\b\D{1,40}\d{1,3}(?:[.,]\d|° ?)\d[\d.,'" ]{0,12}(?:[ewo]|east|west|este?|ouest|oeste)\b/,
  // Two labelled values, a few words apart.
  /\blat(?:itude?)?\b\D{1,12}\d\d?[.,°] ?\d.{0,50}\b(?:long?|lng|longitude?)\b\D{1,12}\d{1,3}[.,°] ?\d{1,20}/,
  // Signed decimals after a phone keyboard has inserted a space after each full stop.
  /(?<![\w.])(?:-\d\d?\. \d{3,8}[ ,;]{1,3}-?|\d\d?\. \d{3,8}[ ,;]{1,3}-)\d{1,3}\. \d{3,8}/,
]);

function readCoordinates(text: string): Coordinates | null {
  const result = parseCoordinates(text);
  return result.success ? result.data : null;
}

function findLink(text: string): CoordinateMatch | null {
  for (const {0: match, index} of text.matchAll(ALL_LINKS_PATTERN)) {
    const link = match.replace(/[.,;!?)]{1,3}$/, '');
    if (isMapLink(link) || extractLinkPosition(link)) {
      return {
        startIndex: index,
        endIndex: index + link.length,
        coordinates: readCoordinates(link),
      };
    }
  }
  return null;
}

function findUnparsedPosition(
  text: string,
  pattern: RegExp,
): CoordinateMatch | null {
  const match = pattern.exec(text);
  return (
    match && {
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      coordinates: null,
    }
  );
}

/** False when a token beside the pair may give its numbers another sign or order. */
function isReliablePair(
  pair: AnglePair,
  previousToken: Token | undefined,
  nextToken: Token | undefined,
): boolean {
  if (pair.every(angle => angle.hemisphere ?? angle.label)) {
    return true;
  }
  const hasSign = pair.some(angle => angle.sign);
  const hasNeighbor = (kind: Token['kind']): boolean =>
    previousToken?.kind === kind || nextToken?.kind === kind;
  return !(
    hasNeighbor('label') ||
    (hasNeighbor('hemisphere') && !hasSign) ||
    (previousToken?.kind === 'dash' && !pair[0].sign) ||
    previousToken?.text.toLowerCase() === 'x'
  );
}

function findAnglePair(text: string): CoordinateMatch | null {
  const tokens = tokenizeCoordinates(text);
  for (const [index, firstToken] of tokens.entries()) {
    if (firstToken.kind === 'unknown') {
      continue;
    }
    const [pair] = readAnglePairs(tokens, index)
      .filter(candidate => isProbablePosition(candidate, tokens, index))
      .sort((left, right) => right[1].endIndex - left[1].endIndex);
    const lastToken = pair && tokens[pair[1].endIndex - 1];
    if (pair && lastToken) {
      const isReliable = isReliablePair(
        pair,
        tokens[index - 1],
        tokens[pair[1].endIndex],
      );
      const {startIndex} = firstToken;
      const endIndex = lastToken.startIndex + lastToken.text.length;
      return {
        startIndex,
        endIndex,
        coordinates: isReliable
          ? readCoordinates(text.slice(startIndex, endIndex))
          : null,
      };
    }
  }
  return null;
}

/** Finds the first geographic position in free text, in linear time. */
export function findCoordinatesInText(text: string): CoordinateMatch | null {
  if (!/[\d/\uff10-\uff19]/.test(text)) {
    return null;
  }
  const normalizedText = normalizeCharacters(text);
  const matches = [
    findLink(normalizedText),
    findUnparsedPosition(normalizedText, GRID_REFERENCE_PATTERN),
    EVIDENCE_PATTERN.test(normalizedText)
      ? (findAnglePair(normalizedText) ??
        findUnparsedPosition(normalizedText, LOOSE_PAIR_PATTERN))
      : null,
  ].filter(match => match !== null);
  return (
    matches.sort((left, right) => left.startIndex - right.startIndex)[0] ?? null
  );
}
