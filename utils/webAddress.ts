const HTTP_SCHEME = /^https?:\/\//i;
/** A scheme, as opposed to a host name followed by a port. */
const ANY_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+([/?#]|$))/i;
/** An address inside the sentence that an app's Share button copies. */
const EMBEDDED_URL = /(?:^|[^!-~])(https?:\/\/[^\s，。）】]+)/i;

export function isHttpUrl(url: string): boolean {
  return HTTP_SCHEME.test(url);
}

/** Converts the full-width characters and full stops that a Chinese keyboard types. */
function convertToHalfWidth(text: string): string {
  return text
    .replace(/[！-～]/g, (character) => String.fromCharCode(character.charCodeAt(0) - 0xfee0))
    .replace(/。/g, '.');
}

/** Returns the HTTP or HTTPS URL of a typed or pasted address, or `null` if it is not one. */
export function parseWebAddress(input: string): string | null {
  const text = input.trim();
  const embeddedUrl = isHttpUrl(text) ? text.split(/[\s，]/)[0] : EMBEDDED_URL.exec(text)?.[1];
  const address = convertToHalfWidth(embeddedUrl ?? text);
  if (!isHttpUrl(address) && ANY_SCHEME.test(address)) return null;
  try {
    const url = new URL(isHttpUrl(address) ? address : `https://${address}`);
    // A single word without a scheme is more likely a search term than a host.
    return isHttpUrl(address) || url.hostname.includes('.') ? url.href : null;
  } catch {
    return null;
  }
}
