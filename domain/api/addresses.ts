export const CHANNELS = ['email', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];

/** The longest address that SMTP carries (RFC 5321). */
const ADDRESS_CHARS = 254;
// Domains may hold the accented letters of the app's languages, as fiskeförening.se does.
const EMAIL =
  /^[\w#$%&'*+/=?^{|}~-]+(\.[\w#$%&'*+/=?^{|}~-]+)*@([a-z\dß-öø-ÿ-]+\.)+[a-z][a-z\d-]+$/;
const E164 = /^\+[1-9]\d{6,14}$/;

function tidyPhoneNumber(typed: string): string {
  // "+44 (0)20…" shows the trunk zero that only national callers dial. Contacts apps copy
  // numbers with typographic hyphens and invisible direction marks.
  return typed.replace(/\(0\)|[\s()./\u2010-\u2015\u202a-\u202e-]/g, '').replace(/^00/, '+');
}

/**
 * The one spelling under which an address names an account, or `null` if it is no address.
 * A phone number needs its country code.
 */
export function normaliseAddress(channel: Channel, typed: string): string | null {
  const trimmed = typed.trim();
  if (trimmed.length > ADDRESS_CHARS) return null;
  const [address, pattern] =
    channel === 'email'
      ? [trimmed.normalize('NFC').toLowerCase(), EMAIL]
      : [tidyPhoneNumber(trimmed), E164];
  return pattern.test(address) ? address : null;
}
