import { LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import type { Services } from '../services';
import type { Contact } from '../users/identifier';
import type { MessageContent } from './kinds';
import { registrationOf } from './registration';
import { wordMessage } from './wording';

/**
 * Tries once, and throws if the message is not taken. Only one-time codes come
 * here without the outbox, where they would rest readable. A language that we
 * do not have gives English.
 */
export function sendNow(
  { sms, mail, settings }: Services,
  to: Contact,
  content: MessageContent,
  preferred?: string | null,
): Promise<void> {
  const wanted = LANGUAGES.find(known => known === preferred) ?? 'en';
  if (to.kind === 'email') {
    const { subject, text } = wordMessage(settings, content, wanted);
    return mail.send(to.value, subject, text);
  }
  const { language, ids } = registrationOf(settings, content.kind, wanted);
  return sms.send(to.value, wordMessage(settings, content, language).text, ids);
}
