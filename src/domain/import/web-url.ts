// Expo replaces React Native's partial URL class with one that follows the WHATWG standard, so
// parsing, validation and searchParams behave on a phone as they do in Node.

// The URL parser would also accept "http:host", and would join lines and encode inner spaces.
const FULL_WEB_URL = /^https?:\/\/\S+$/i;
const TRACKING_PARAMETER =
  /^(utm_.*|mc_[ce]id|_ga|_gl|_hs.*|(fb|g|d|ms|tt|tw|y)clid|[gw]braid|gad_.*|igsh(id)?|epik|srsltid|mibextid|smid|ck_subscriber_id|ref|ref_src|si)$/i;

/** Returns `text` as a normalized http or https URL, or null if it is anything else. */
export function parseWebUrl(text: string): string | null {
  const urlText = text.trim();
  return FULL_WEB_URL.test(urlText) && URL.canParse(urlText) ? new URL(urlText).href : null;
}

/** Returns the host of `url` without "www.", for display. An invalid `url` is returned unchanged. */
export function getHostName(url: string): string {
  return URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, '') : url;
}

/**
 * Returns a key that is equal for URLs of the same page. It ignores the scheme, "www.", a trailing
 * slash, the fragment, tracking parameters and the order of the other parameters.
 */
export function createUrlKey(url: string): string {
  if (!URL.canParse(url)) return url;
  const { port, pathname, searchParams } = new URL(url);
  const parameters = Array.from(searchParams).filter(([name]) => !TRACKING_PARAMETER.test(name));
  const query = new URLSearchParams(parameters.sort()).toString();
  return `${getHostName(url)}${port && `:${port}`}${pathname.replace(/\/$/, '')}${query && `?${query}`}`;
}
