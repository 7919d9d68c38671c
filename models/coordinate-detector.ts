import {isProbablePosition} from './coordinate-evidence';
import {readAnglePairs} from './coordinate-grammar';
import {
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

/** Two values with at least four decimals, whatever the few words between them. */
const PRECISE_VALUES_PATTERN =
  /-?(?<!\d\.?)(?:1[0-7]\d|\d\d?)[.,]\d{4,20}(?!\.?\d)\D{1,40}(?:1[0-7]\d|\d\d?)[.,]\d{4,20}(?!\.?\d)/;

/** Signed decimals after a phone keyboard has inserted a space after each full stop. */
const SPACED_DECIMALS_PATTERN =
  /(?<![\w.])(?:-\d\d?\. \d{3,8}[ ,;]{1,3}-?|\d\d?\. \d{3,8}[ ,;]{1,3}-)\d{1,3}\. \d{3,8}/;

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

/** True for a neighbouring token that may give unmarked numbers another sign or order. */
function canChangeReading(token: Token | undefined): boolean {
  return token?.kind === 'hemisphere' || token?.kind === 'label';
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
      const previousToken = tokens[index - 1];
      const isReliable =
        pair.every(angle => angle.hemisphere ?? angle.label) ||
        !(
          (previousToken?.kind === 'dash' && !pair[0].sign) ||
          canChangeReading(previousToken) ||
          canChangeReading(tokens[pair[1].endIndex])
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
        findUnparsedPosition(normalizedText, PRECISE_VALUES_PATTERN) ??
        findUnparsedPosition(normalizedText, SPACED_DECIMALS_PATTERN))
      : null,
  ].filter(match => match !== null);
  return (
    matches.sort((left, right) => left.startIndex - right.startIndex)[0] ?? null
  );
}
