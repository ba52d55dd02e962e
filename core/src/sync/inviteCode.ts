export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';

/** A code as the app writes it inside a sentence: capitals, whole or grouped four and four. */
const CODE_IN_TEXT = /\b[A-Z0-9]{4}[ -]?[A-Z0-9]{4}\b/g;

function keepCodeCharacters(text: string): string {
  // Decomposing first turns full-width letters and a Turkish keyboard's İ into plain ones.
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
}

/** What was typed so far, or pasted (even a whole invitation), in the form that the server stores. */
export function normalizeInviteCode(typed: string): string {
  const whole = keepCodeCharacters(typed);
  if (whole.length <= INVITE_CODE_LENGTH) return whole;
  const quoted = typed.match(CODE_IN_TEXT)?.pop();
  return quoted ? keepCodeCharacters(quoted) : whole;
}
