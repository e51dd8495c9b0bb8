import { Linking } from 'react-native';
import { t } from 'src/i18n';
import { flashMessage } from './toast';

/** Dials a number or starts a mail, whichever the supplier's text is. Null if it is neither. */
export function contactLink(contact: string): string | null {
  const [address] = /[\w.+-]+@[\w-]+(\.[\w-]+)+/.exec(contact) ?? [];
  if (address) return `mailto:${address}`;
  const [number] = /\+?\d[\d ()-]+\d/.exec(contact) ?? [];
  return number ? `tel:${number.replace(/[^+\d]/g, '')}` : null;
}

/** A tablet may have no dialler or browser, so a failure repeats where the link led. */
export async function openLink(url: string, contact = url) {
  try {
    await Linking.openURL(url);
  } catch {
    flashMessage(t('complaints.cannotOpen', { contact }), 'problem');
  }
}

export const openContact = (contact: string) =>
  openLink(contactLink(contact) ?? contact, contact);
