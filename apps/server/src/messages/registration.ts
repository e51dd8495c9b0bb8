import { LANGUAGES, type Language } from '@smart-gas-meter/domain/wire/account';
import { SettingsError, type Settings } from '../settings';
import type { MessageKind } from './kinds';
import { fillTemplate, MESSAGE_KINDS } from './wording';

// India's carriers silently drop an SMS that lacks the ids under which its
// sender and its template are registered (DLT).

const nameOf = (kind: MessageKind, language: Language) => `${kind}.${language}`;

/** Every template as a DLT portal takes it, under its name in SMS_TEMPLATE_IDS. */
export const templatesToRegister = () =>
  LANGUAGES.flatMap(language =>
    MESSAGE_KINDS.map(kind => ({
      name: nameOf(kind, language),
      textFrom: (supplier: string) =>
        fillTemplate(kind, language, blank =>
          blank === 'supplier' ? supplier : '{#var#}',
        ).text,
    })),
  );

/** A kind that is not registered in the reader's language goes in English. */
export function registrationOf(
  { SMS_ENTITY_ID: entityId, SMS_TEMPLATE_IDS }: Settings,
  kind: MessageKind,
  wanted: Language,
) {
  for (const language of [wanted, 'en'] as const) {
    const templateId = SMS_TEMPLATE_IDS?.[nameOf(kind, language)];
    if (entityId && templateId)
      return { language, ids: { entityId, templateId } };
  }
  return { language: wanted, ids: undefined };
}

/** Refuses a registration under which some kind of message would never arrive. */
export function checkRegistration({
  SMS_ENTITY_ID,
  SMS_TEMPLATE_IDS,
}: Settings): void {
  if (!SMS_ENTITY_ID && !SMS_TEMPLATE_IDS) return;
  const given = Object.keys(SMS_TEMPLATE_IDS ?? {});
  const known = templatesToRegister().map(({ name }) => name);
  const problems = [
    ...(SMS_ENTITY_ID ? [] : ['SMS_ENTITY_ID is missing']),
    ...given
      .filter(name => !known.includes(name))
      .map(name => `SMS_TEMPLATE_IDS names ${name}, which is no template`),
    ...MESSAGE_KINDS.map(kind => nameOf(kind, 'en'))
      .filter(name => !given.includes(name))
      .map(name => `SMS_TEMPLATE_IDS lacks ${name}`),
  ];
  if (problems.length > 0)
    throw new SettingsError(
      `Check these settings:\n  ${problems.join('\n  ')}`,
    );
}
