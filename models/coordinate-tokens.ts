export type Axis = 'latitude' | 'longitude';

/** 0 for degrees, 1 for minutes, 2 for seconds. */
type PartIndex = 0 | 1 | 2;

type TokenContent =
  | {kind: 'number'; value: number; decimalCount: number}
  | {kind: 'hemisphere'; axis: Axis; sign: 1 | -1}
  | {kind: 'label'; axis: Axis}
  | {kind: 'unit'; partIndex: PartIndex}
  | {kind: 'sign'; sign: 1 | -1}
  /** A hyphen or colon between two digits. */
  | {kind: 'joiner'}
  /** A hyphen that can be either a minus sign or a separator. */
  | {kind: 'dash'}
  | {kind: 'separator'}
  | {kind: 'conjunction'}
  /** A word that introduces a position, such as "GPS". */
  | {kind: 'keyword'}
  | {kind: 'unknown'};

export type Token = TokenContent & {text: string; startIndex: number};
export type TokenOfKind<Kind extends Token['kind']> = Extract<
  Token,
  {kind: Kind}
>;

const VOCABULARY: [lexemes: string, content: TokenContent][] = [
  ['n north nord norte', {kind: 'hemisphere', axis: 'latitude', sign: 1}],
  ['s south sud sur', {kind: 'hemisphere', axis: 'latitude', sign: -1}],
  ['e east est este', {kind: 'hemisphere', axis: 'longitude', sign: 1}],
  ['w o west ouest oeste', {kind: 'hemisphere', axis: 'longitude', sign: -1}],
  ['lat latitude latitud', {kind: 'label', axis: 'latitude'}],
  ['lon long lng longitude longitud', {kind: 'label', axis: 'longitude'}],
  [
    '° * d deg degree degrees degré degrés degres grado grados',
    {kind: 'unit', partIndex: 0},
  ],
  ["' m min minute minutes minuto minutos", {kind: 'unit', partIndex: 1}],
  [`" '' sec seconds secondes seg segundos`, {kind: 'unit', partIndex: 2}],
  [', ; / |', {kind: 'separator'}],
  ['and et y &', {kind: 'conjunction'}],
  [':', {kind: 'joiner'}],
  ['+', {kind: 'sign', sign: 1}],
  [
    'gps wgs84 pos position posición posicion location localisation ubicación ubicacion coord coords coordinates coordonnées coordonnees coordenadas',
    {kind: 'keyword'},
  ],
];

const CONTENT_BY_LEXEME = new Map(
  VOCABULARY.flatMap(([lexemes, content]) =>
    lexemes.split(' ').map(lexeme => [lexeme, content] as const),
  ),
);

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Maps typographic variants to ASCII. Every character keeps its index. */
export function normalizeCharacters(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text;
  }
  return text
    .replace(/[\uff01-\uff5e]/g, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(
      /[\u00a0\u061c\u2000-\u200f\u202a-\u202f\u2060-\u2069\ufeff]/g,
      ' ',
    )
    .replace(/[\u2010-\u2015\u2212\ufe63]/g, '-')
    .replace(/[º˚⁰]/g, '°')
    .replace(/[‘’′´ʹʼ]/g, "'")
    .replace(/[“”″ʺ]/g, '"');
}

/** The letter o typed for the degree sign: `17o32'`. */
const LETTER_DEGREE_PATTERN = /(\d)o(?= ?\d[\d.,]{0,9} ?')/gi;
/** The letter s means seconds, not south, when both values end with it. */
const LETTER_SECONDS_PATTERN =
  /(m ?\d[\d.,]{0,9} ?)s(\D{1,16}\d{1,3} ?d ?\d{1,2} ?m ?\d[\d.,]{0,9} ?)s/gi;
/** The preposition in `17° de latitude sud`. */
const PREPOSITION_PATTERN = /\b(?:de|of)(?= (?:lat|long)itud)/gi;
const LEXEME_PATTERN =
  /\d+(?:[.,]\d+)*|(?<![\wà-ÿ.])\.\d+|wgs84|[a-zà-ÿ]+|''|(?<=\d):(?=\d)|[^\s()[\]{}:=.]/gi;

/** Splits digits joined by points and commas into numbers and separating commas. */
function splitDigitGroups(lexeme: string): string[] {
  if (lexeme.includes('.')) {
    return lexeme.split(/(,)/);
  }
  return /^(\d+,\d+)(,)(\d+,\d+)$/.exec(lexeme)?.slice(1) ?? [lexeme];
}

/** `value` is NaN when `lexeme` has several decimal separators. */
function classifyNumber(lexeme: string): TokenContent {
  const separatorIndex = lexeme.search(/[.,]/);
  return {
    kind: 'number',
    value: Number(lexeme.replace(',', '.')),
    decimalCount: separatorIndex < 0 ? 0 : lexeme.length - separatorIndex - 1,
  };
}

function classifyHyphen(
  text: string,
  index: number,
  previousToken: Token | undefined,
): TokenContent {
  const previousCharacter = text.charAt(index - 1);
  const isBeforeDigit = /[\d.]/.test(text.charAt(index + 1));
  if (isBeforeDigit && /\d/.test(previousCharacter)) {
    return {kind: 'joiner'};
  }
  const isAttachedToValue =
    (previousToken?.kind === 'hemisphere' || previousToken?.kind === 'unit') &&
    /[^\s:=([]/.test(previousCharacter);
  const isSign =
    !previousToken ||
    previousToken.kind === 'separator' ||
    (isBeforeDigit && !isAttachedToValue);
  return isSign ? {kind: 'sign', sign: -1} : {kind: 'dash'};
}

/** Tokenizes the output of `normalizeCharacters`, in linear time. */
export function tokenizeCoordinates(normalizedText: string): Token[] {
  const text = normalizedText
    .replace(PREPOSITION_PATTERN, '  ')
    .replace(LETTER_DEGREE_PATTERN, '$1°')
    .replace(LETTER_SECONDS_PATTERN, '$1"$2"');
  const tokens: Token[] = [];
  const addToken = (
    content: TokenContent,
    lexeme: string,
    startIndex: number,
  ): void => {
    tokens.push({text: lexeme, startIndex, ...content});
  };

  for (const {0: lexeme, index} of text.matchAll(LEXEME_PATTERN)) {
    const previousToken = tokens[tokens.length - 1];
    if (/^[\d.]/.test(lexeme)) {
      let startIndex = index;
      for (const group of splitDigitGroups(lexeme)) {
        addToken(
          group === ',' ? {kind: 'separator'} : classifyNumber(group),
          group,
          startIndex,
        );
        startIndex += group.length;
      }
    } else if (lexeme === '-') {
      addToken(classifyHyphen(text, index, previousToken), lexeme, index);
    } else if (previousToken?.kind === 'number' || !/^['"]/.test(lexeme)) {
      // A quote that follows no number is punctuation, not a unit.
      const content = CONTENT_BY_LEXEME.get(lexeme.toLowerCase());
      addToken(content ?? {kind: 'unknown'}, lexeme, index);
    }
  }
  return tokens;
}
