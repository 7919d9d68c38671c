import type {Token, TokenOfKind} from './coordinate-tokens';

/** One latitude or longitude as written, before any range check. */
export interface Angle {
  /** Degrees, then optionally minutes and seconds. */
  parts: TokenOfKind<'number'>[];
  /** How many of `parts` are followed by their unit. */
  unitCount: number;
  sign?: TokenOfKind<'sign'>;
  hemisphere?: TokenOfKind<'hemisphere'>;
  label?: TokenOfKind<'label'>;
  /** The index of the first token after the angle. */
  endIndex: number;
}

export type AnglePair = readonly [Angle, Angle];

const MAX_PART_COUNT = 3;

/** Consumes the next token if it is a label or hemisphere that `angle` lacks. */
function readAffix(tokens: readonly Token[], angle: Angle): Angle | null {
  const token = tokens[angle.endIndex];
  const endIndex = angle.endIndex + 1;
  if (token?.kind === 'label' && !angle.label) {
    return {...angle, label: token, endIndex};
  }
  if (token?.kind === 'hemisphere' && !angle.hemisphere) {
    return {...angle, hemisphere: token, endIndex};
  }
  return null;
}

/** Consumes the next of degrees, minutes and seconds, with its unit if present. */
function readPart(tokens: readonly Token[], angle: Angle): Angle | null {
  const partIndex = angle.parts.length;
  if (partIndex === MAX_PART_COUNT || getDecimalCount(angle) > 0) {
    return null;
  }
  const hasJoiner = partIndex > 0 && tokens[angle.endIndex]?.kind === 'joiner';
  const index = angle.endIndex + Number(hasJoiner);
  const number = tokens[index];
  if (number?.kind !== 'number') {
    return null;
  }
  const unit = tokens[index + 1];
  const hasUnit = unit?.kind === 'unit' && unit.partIndex === partIndex;
  return {
    ...angle,
    parts: [...angle.parts, number],
    unitCount: angle.unitCount + Number(hasUnit),
    endIndex: index + 1 + Number(hasUnit),
  };
}

/** The number of decimals of the angle's last part. */
export function getDecimalCount({parts}: Angle): number {
  return parts[parts.length - 1]?.decimalCount ?? 0;
}

/** Lists every angle that starts at `tokens[startIndex]`: at most nine. */
export function readAngles(
  tokens: readonly Token[],
  startIndex: number,
): Angle[] {
  let prefix: Angle = {parts: [], unitCount: 0, endIndex: startIndex};
  prefix = readAffix(tokens, prefix) ?? prefix;
  prefix = readAffix(tokens, prefix) ?? prefix;
  const sign = tokens[prefix.endIndex];
  if (sign?.kind === 'sign') {
    prefix = {...prefix, sign, endIndex: prefix.endIndex + 1};
  }

  const angles: Angle[] = [];
  let body = readPart(tokens, prefix);
  while (body) {
    let angle: Angle | null = body;
    while (angle) {
      angles.push(angle);
      angle = readAffix(tokens, angle);
    }
    body = readPart(tokens, body);
  }
  return angles;
}

/**
 * Whether an angle's sign is certain although its pair has only one hemisphere.
 * A lone O can be a mistyped zero, and a lone "sur" or "est" a French word.
 */
function hasExplicitSign({hemisphere, sign}: Angle, index: number): boolean {
  if (!hemisphere) {
    return sign !== undefined;
  }
  const expectedAxis = index === 0 ? 'latitude' : 'longitude';
  return (
    !sign &&
    hemisphere.axis === expectedAxis &&
    hemisphere.text.toLowerCase() !== 'o'
  );
}

/** Rejects splits that leave a hemisphere, a label or a number without an owner. */
function isConsistentPair(pair: AnglePair): boolean {
  const [first, second] = pair;
  const hasHemispheres = pair.every(angle => angle.hemisphere);
  return (
    (first.parts.length === second.parts.length ||
      pair.every(angle => angle.unitCount > 0)) &&
    (hasHemispheres ||
      pair.every(hasExplicitSign) ||
      pair.every(angle => !angle.hemisphere)) &&
    (hasHemispheres || !first.label === !second.label)
  );
}

/** Lists every pair of angles that starts at `tokens[startIndex]`. */
export function readAnglePairs(
  tokens: readonly Token[],
  startIndex: number,
): AnglePair[] {
  const pairs: AnglePair[] = [];
  for (const first of readAngles(tokens, startIndex)) {
    const nextKind = tokens[first.endIndex]?.kind;
    const isMarked = Boolean(first.hemisphere ?? first.label ?? first.sign);
    const hasSeparator =
      nextKind === 'separator' ||
      (nextKind === 'conjunction' && isMarked) ||
      (nextKind === 'dash' && first.hemisphere !== undefined);
    const secondIndex = first.endIndex + Number(hasSeparator);
    for (const second of readAngles(tokens, secondIndex)) {
      if (isConsistentPair([first, second])) {
        pairs.push([first, second]);
      }
    }
  }
  return pairs;
}
