/** Positions that are written as a link or a grid reference, not as two angles. */

/** Every alternative starts with a literal and the rest of the link is consumed, so a scan is linear. */
export const LINK_PATTERN =
  /\b(?:https?:\/\/|geo:(?=[-+\d])|www\.|maps\.(?=[a-z]{2,12}[./])|(?:goo\.gl|osm\.org|openstreetmap\.org|google\.[a-z.]{2,6}|w3w\.co|plus\.codes)\/)\S+/i;

const MAP_LINK_PATTERN =
  /^geo:|(?:^|[/.])(?:maps\.|earth\.google\.|(?:google\.[a-z.]{2,6}|goo\.gl|bing\.com|yandex\.[a-z]{2,3})\/maps|(?:openstreetmap\.org|osm\.org|osmand\.net|omaps\.app|ge0\.me|waze\.com|mapy\.(?:cz|com)|here\.com|what3words\.com|w3w\.co|plus\.codes)\/\S)/i;

/** A case-insensitive pattern that matches any of `patterns`. */
export function combinePatterns(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(pattern => pattern.source).join('|'), 'i');
}

export const GRID_REFERENCE_PATTERN = combinePatterns([
  // UTM: 06K 199600 8058600
  /\b[0-6]?\d ?[c-hj-np-x][ ,:]{1,3}(?:e ?)?0?\d{6}(?:[.,]\d{1,3})? ?m? ?e?[ ,;/]{1,3}(?:n ?)?\d{7}(?!\d)/,
  // MGRS: 06K SF 99600 58600
  /\b[0-6]?\d[c-hj-np-x] ?[a-hj-np-z][a-hj-np-v] ?(?:\d{5} ?\d{5}|\d{4} ?\d{4})\b/,
  // Plus code: 53JGF56C+F5 or F56C+F5
  /\b(?!\d{4,8}\+\d{2,3}\b)(?:[2-9cfghjmpqrvwx]{2}){2,4}\+[2-9cfghjmpqrvwx]{2,3}\b/,
  // Three-word address: ///index.home.raft
  /\/\/\/[a-zà-ÿ]{2,30}\.[a-zà-ÿ]{2,30}\.[a-zà-ÿ]{2,30}/,
]);

const NUMBER = '(-?\\d{1,3}(?:\\.\\d+)?)(?![\\d.]\\d)';
const PAIR = `${NUMBER},[ +]*${NUMBER}`;

/** Each pattern captures the position's text, latitude first. In order of precedence. */
const PIN_PATTERNS = [
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `^(?=.*[?&#]m?lat(?:itude)?=${NUMBER})(?=.*[?&#]m?(?:lon|lng|longitude)=${NUMBER})`,
  `[?&](?:q|query|destination|daddr|coordinate|pin)=(?:loc:)?[ +]*${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `(?:/place/|/search/|[?&]q=)(\\d[\\d°'".]{1,20}[ns])[ +,]*(\\d[\\d°'".]{1,20}[ewo])`,
  `^geo:(?!0,0\\?)${PAIR}`,
  `[?&]ll=${PAIR}`,
].map(source => new RegExp(source, 'i'));

const VIEWPORT_PATTERNS = [
  `/@${PAIR}`,
  `[#&]map=[\\d.]{1,8}/${NUMBER}/${NUMBER}`,
  `[?&]center=${PAIR}`,
  `[?&]cp=${NUMBER}~${NUMBER}`,
].map(source => new RegExp(source, 'i'));

/** The subject of such a link is a named place or a route, not the viewport's centre. */
const NAMED_PLACE_PATTERN =
  /\/(?:place|search|dir|node|way)\/|[?&]q(?:uery)?=/i;

interface LinkPosition {
  /** Latitude and longitude, separated by a semicolon. */
  text: string;
  /** False when the position is only near the subject of the link. */
  isExact: boolean;
}

function matchPosition(link: string, patterns: RegExp[]): string | null {
  for (const pattern of patterns) {
    const match = pattern.exec(link);
    if (match) {
      return match.slice(1).join(';');
    }
  }
  return null;
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    // A link truncated inside an escape sequence can still hold a position.
    return link.replace(/%2c/gi, ',');
  }
}

export function extractLinkPosition(link: string): LinkPosition | null {
  const decodedLink = decodeLink(link);
  const pinText = matchPosition(decodedLink, PIN_PATTERNS);
  if (pinText) {
    return {text: pinText, isExact: true};
  }
  const viewportText = matchPosition(decodedLink, VIEWPORT_PATTERNS);
  return viewportText
    ? {text: viewportText, isExact: !NAMED_PLACE_PATTERN.test(decodedLink)}
    : null;
}

/** True for a map provider's link, which discloses a place even when it is shortened. */
export function isMapLink(link: string): boolean {
  return MAP_LINK_PATTERN.test(link);
}
