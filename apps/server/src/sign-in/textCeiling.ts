import { DAY_MS, HOUR_MS } from '@smart-gas-meter/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import { getCountryCallingCode } from 'libphonenumber-js/mobile';
import { Gauge } from 'prom-client';
import { tryCounts } from '../limits/tables';
import { addTries, countTry } from '../limits/tries';
import type { Services } from '../services';
import { supplies } from '../supplies/tables';
import type { Contact } from '../users/identifier';
import { users } from '../users/tables';

const KEY = 'strangerTexts';
/** Anyone can make an account, so one alone earns only a few texts outside the ceiling. */
const FOR_AN_ACCOUNT_IN_A_DAY = 30;

interface Verdict {
  /** The same for every number, so that it tells nobody who is a customer. */
  isCeilingReached: boolean;
  isWithheld: boolean;
  /** To give back if the text cannot be sent. */
  turns: string[];
}

export const UNCOUNTED: Verdict = {
  isCeilingReached: false,
  isWithheld: false,
  turns: [],
};

async function isCustomer(services: Services, mobile: string) {
  const { db } = services;
  if (await db.$count(supplies, eq(supplies.mobile, mobile))) return true;
  const [user] = await db.select().from(users).where(eq(users.phone, mobile));
  if (!user) return false;
  const window = { key: `accountTexts:${user.id}`, windowMs: DAY_MS };
  return (await addTries(services, window)).tries <= FOR_AN_ACCOUNT_IN_A_DAY;
}

/** Asking for codes is a known way to run up a sender's bill, above all with dear foreign numbers. */
export async function countText(
  services: Services,
  { kind, value }: Contact,
): Promise<Verdict> {
  if (kind !== 'phone') return UNCOUNTED;
  const { settings } = services;
  if (!value.startsWith(`+${getCountryCallingCode(settings.PHONE_COUNTRY)}`)) {
    await countTry(services, {
      key: 'foreignCodes',
      most: settings.FOREIGN_CODES_PER_HOUR,
      windowMs: HOUR_MS,
    });
  }
  const isStranger = !(await isCustomer(services, value));
  const texts = Number(isStranger);
  const window = { key: KEY, windowMs: DAY_MS };
  const { tries } = await addTries(services, window, texts);
  const isCeilingReached = tries - texts >= settings.STRANGER_SMS_PER_DAY;
  return {
    isCeilingReached,
    isWithheld: isCeilingReached && isStranger,
    turns: isStranger ? [KEY] : [],
  };
}

export const addCeilingGauge = ({ db, clock, metrics, settings }: Services) =>
  new Gauge({
    name: 'gas_stranger_sms',
    help: "Today's codes for numbers that are no customer's; those asked for past the ceiling are not sent",
    labelNames: ['count'],
    registers: [metrics],
    async collect() {
      const [today] = await db
        .select()
        .from(tryCounts)
        .where(
          and(eq(tryCounts.key, KEY), gt(tryCounts.resetsAt, clock.now())),
        );
      this.set({ count: 'asked' }, today?.tries ?? 0);
      this.set({ count: 'ceiling' }, settings.STRANGER_SMS_PER_DAY);
    },
  });
