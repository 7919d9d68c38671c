import {type Coordinates, coordinatesSchema} from './location';

export interface CoordinateMatch {
  /** `text.slice(startIndex, endIndex)` is the position. */
  startIndex: number;
  endIndex: number;
  /** Null when the text discloses a position that cannot be parsed reliably. */
  coordinates: Coordinates | null;
}

const DECIMAL_PAIR_PATTERN = /(-?\d{1,3}\.\d{3,})[\s,;]+(-?\d{1,3}\.\d{3,})/;

/** Finds the first geographic position in free text. */
export function findCoordinatesInText(text: string): CoordinateMatch | null {
  const match = DECIMAL_PAIR_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const result = coordinatesSchema.safeParse({
    latitude: Number(match[1]),
    longitude: Number(match[2]),
  });
  return {
    startIndex: match.index,
    endIndex: match.index + match[0].length,
    coordinates: result.data ?? null,
  };
}
