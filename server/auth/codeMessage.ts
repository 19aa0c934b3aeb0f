import da from '@/locales/da/mail.json';
import de from '@/locales/de/mail.json';
import en from '@/locales/en/mail.json';
import fr from '@/locales/fr/mail.json';
import nb from '@/locales/nb/mail.json';
import nl from '@/locales/nl/mail.json';
import sv from '@/locales/sv/mail.json';
import type { Language } from '@/types/language';

const TEXTS: Record<Language, typeof en> = { en, sv, nl, de, fr, da, nb };

/** The words around a code: a mail's subject and body, and the shorter text message. */
export function codeMessage(
  language: Language,
  purpose: keyof typeof en,
  { code, minutes }: { code: string; minutes: number },
) {
  const fill = (text: string) =>
    text.replace('{{code}}', code).replace('{{minutes}}', String(minutes));
  const { subject, body, sms } = TEXTS[language][purpose];
  return { subject, body: fill(body), sms: fill(sms) };
}
