/** A remark in brackets, or a label before a colon: `left: PF2041 (worn)`. */
const ANNOTATION_PATTERN = /\([^()]*\)|\b[A-Z]+\s*:/g;
const SEPARATOR_PATTERN = /[,;/|+&\n]/;

/** The spaces that separate two tags, as opposed to the groups of one tag. */
const TAG_BOUNDARY_PATTERNS = [
  // The prefix repeats: `K12 K13`.
  /(?<=\b([A-Z]+) ?\d+) (?=\1 ?\d)/g,
  /(?<=\d) (?:AND|ET|Y) /g,
  // A prefix follows a complete number: `PF 2041 WA 77`, but not `TW01 G0047`.
  /(?<=\d{3}) (?=[A-Z]+ ?\d)/g,
  // A long number follows a complete one: `2041 2042`, but not `985 121 012`.
  /(?<=\d{4}) (?=\d{4})/g,
];

/** Splits text that has no separator, and removes spaces and punctuation. */
function splitSegment(segment: string): string[] {
  if (/^[A-Z\d]*$/.test(segment)) {
    return [segment];
  }
  return TAG_BOUNDARY_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ','),
    segment.replace(/[^A-Z\d\s]/g, '').replace(/\s+/g, ' '),
  )
    .replace(/ /g, '')
    .split(',');
}

/**
 * Extracts the distinct tags of a `tagId`, in upper case and without spaces or
 * punctuation. Text without a digit, such as "none", is not a tag.
 */
export function parseTags(text: string): string[] {
  const tags = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(ANNOTATION_PATTERN, ',')
    .split(SEPARATOR_PATTERN)
    .flatMap(segment => splitSegment(segment.trim()))
    .filter(tag => /\d/.test(tag));
  return [...new Set(tags)];
}
