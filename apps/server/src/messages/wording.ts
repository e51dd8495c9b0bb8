import { moneyText, roundMoney } from '@smart-gas-meter/domain/money';
import type { Language } from '@smart-gas-meter/domain/wire/account';
import { DateTime } from 'luxon';
import type { Settings } from '../settings';
import type { MessageContent, MessageKind, Templates } from './kinds';
import { days as daysInEnglish, templates as english } from './templates/en';
import { days as daysInHindi, templates as hindi } from './templates/hi';

const WORDS: Record<
  Language,
  { templates: Templates; days(count: number): string }
> = {
  en: { templates: english, days: daysInEnglish },
  hi: { templates: hindi, days: daysInHindi },
};

export const MESSAGE_KINDS = Object.keys(english) as MessageKind[];

/** Fills each blank of a template with what `fill` gives for its name. */
export const fillTemplate = (
  kind: MessageKind,
  language: Language,
  fill: (blank: string) => string,
) =>
  WORDS[language].templates[kind](
    new Proxy({}, { get: (_, blank) => fill(String(blank)) }) as never,
  );

/** No message holds a nickname, which would let anyone's words go out under the supplier's name. */
export function wordMessage(
  settings: Settings,
  content: MessageContent,
  language: Language,
) {
  const facts: Record<string, string | number> = {
    ...content,
    supplier: settings.SUPPLIER_NAME,
    helpline: settings.HELPLINE,
  };
  return fillTemplate(content.kind, language, blank => {
    const fact = String(facts[blank]);
    switch (blank) {
      case 'amount':
      case 'balance':
        return `${settings.CURRENCY} ${moneyText(roundMoney(Number(fact)))}`;
      case 'serial':
        return fact.slice(-4);
      case 'token':
        return fact.replace(/\d{4}(?!$)/g, '$& ');
      case 'daysLeft':
        return WORDS[language].days(Number(fact));
      case 'until':
        return DateTime.fromISO(fact, {
          zone: settings.TIME_ZONE,
          locale: language,
          numberingSystem: 'latn',
        }).toFormat('d MMMM, HH:mm');
      default:
        return fact;
    }
  });
}
