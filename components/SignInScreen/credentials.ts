export const CODE_LENGTH = 6;

/** Catches typing mistakes before a request; the server validates the address in full. */
const EMAIL_PATTERN = /^[\w.+'-]+@([a-z\d-]+\.)+[a-z]{2,}$/;

/** Returns the address in `text`, or null. A Chinese keyboard types ＠ and 。 for @ and the dot. */
export function parseEmail(text: string): string | null {
  const email = text.normalize('NFKC').replaceAll('。', '.').replace(/\s/g, '').toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the code in typed or pasted `text`, which may be a whole sentence of the email. */
export function parseCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  return (
    /\d{6}/.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}
