import type { Language } from '@smart-gas-meter/domain/wire/account';
import { changeSettings, fetchSettings } from 'src/networking';
import { accountRecord } from 'src/stores/accountRecord';
import { languageStore, preferredLanguage } from 'src/stores/language';
import { currentSession } from 'src/stores/session';
import { createTurns } from 'src/utils/turns';
import { accountApi } from './api';

/** Each preference is sent once, so that two phones on one account do not keep undoing each other. */
const lastSent = accountRecord<Language | 'ofPhone'>('languageSent');

async function sendIfNew() {
  const language = preferredLanguage();
  const { chosen } = languageStore.getState();
  const preference = chosen ?? 'ofPhone';
  if (!currentSession() || !language || lastSent.read() === preference) return;
  // If the reply is lost, the server may hold either language.
  lastSent.erase();
  // The phone's language never overrules one that somebody chose.
  if (chosen || !(await fetchSettings(accountApi)).language)
    await changeSettings(accountApi, { language });
  lastSent.write(preference);
}

const inTurn = createTurns();

/** Has the account's SMS and e-mail follow the app. Sends go in turn, and the next one makes up for a failure. */
export const sendLanguage = () => inTurn(sendIfNew).catch(() => {});
