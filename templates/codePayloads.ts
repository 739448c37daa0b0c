export interface WifiNetwork {
  networkName: string;
  security: 'wpa' | 'wep' | 'open';
  password: string;
}

export interface Contact {
  name: string;
  jobTitle: string;
  company: string;
  phone: string;
  email: string;
  website: string;
  address: string;
}

function escapeWifiValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** Returns the `WIFI:` text that a phone's camera offers to join. */
export function buildWifiPayload({ networkName, security, password }: WifiNetwork): string {
  const name = escapeWifiValue(networkName);
  if (security === 'open') return `WIFI:T:nopass;S:${name};;`;
  return `WIFI:T:${security.toUpperCase()};S:${name};P:${escapeWifiValue(password)};;`;
}

function escapeVCardValue(value: string): string {
  return value.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

/** Returns a vCard 3.0 (RFC 2426) with the contact's non-empty properties. */
export function buildVCardPayload(contact: Contact): string {
  const formatProperty = (prefix: string, value: string) =>
    value === '' ? [] : [prefix + escapeVCardValue(value)];
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    ...formatProperty('N:', contact.name),
    ...formatProperty('FN:', contact.name),
    ...formatProperty('TITLE:', contact.jobTitle),
    ...formatProperty('ORG:', contact.company),
    ...formatProperty('TEL:', contact.phone),
    ...formatProperty('EMAIL:', contact.email),
    ...formatProperty('URL:', contact.website),
    ...formatProperty('ADR:;;', contact.address),
    'END:VCARD',
  ].join('\r\n');
}

/** Removes the separators of a typed EAN or ISBN, and appends the check digit to 12 digits. */
export function normalizeEan13(value: string): string {
  const digits = value.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^\d{12}$/.test(digits)) return digits;
  const weightedSum = Array.from(digits).reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}
