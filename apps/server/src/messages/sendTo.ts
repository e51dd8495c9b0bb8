import type { Adapters } from '../services';
import type { Contact } from '../users/identifier';

/** `subject` is for e-mail; an SMS has only the text. */
export const sendTo = (
  { sms, mail }: Adapters,
  contact: Contact,
  { subject, text }: { subject: string; text: string },
): Promise<void> =>
  contact.kind === 'phone'
    ? sms.send(contact.value, text)
    : mail.send(contact.value, subject, text);
