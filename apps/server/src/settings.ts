import { DateTime, IANAZone } from 'luxon';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/mobile';
import { z } from 'zod';

const text = z.string().trim().min(1);
const whole = (fallback: number) =>
  z.coerce.number().int().positive().default(fallback);
const port = z.coerce.number().int().min(0).max(65_535);
const hexKey = (bytes: number) =>
  z
    .string()
    .regex(
      new RegExp(`^[0-9a-f]{${bytes * 2}}$`, 'i'),
      `must be ${bytes * 2} hex digits`,
    )
    .transform(hex => Buffer.from(hex, 'hex'));
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = address(/^https?$/, 'https://gas.example').transform(url =>
  url.replace(/\/+$/, ''),
);
const templateIds = text
  .regex(
    /^([\w.]+=\d+([\s,]+|$))+$/,
    'must be a list such as SignInCode.en=1107001,SignInCode.hi=1107002',
  )
  .transform((list): Record<string, string> =>
    Object.fromEntries(
      (list.match(/[^\s,]+/g) ?? []).map(pair => pair.split('=')),
    ),
  );

const contact = z.union([
  z.email().transform(value => ({ kind: 'email' as const, value })),
  z
    .string()
    .transform(typed => parsePhoneNumberFromString(typed, { extract: false }))
    .refine(mobile => mobile?.isValid())
    .transform(mobile => ({
      kind: 'phone' as const,
      value: String(mobile?.number),
    })),
]);
const contacts = text.transform((list, { issues }) => {
  const read = contact
    .array()
    .min(1)
    .safeParse(list.split(/\s*[,;]\s*/).filter(Boolean));
  if (read.success) return read.data;
  const message = 'must be a list such as +919000000099, duty@gas.example';
  issues.push({ code: 'custom', input: list, message });
  return z.NEVER;
});
const keyList = text
  .transform(list => list.split(/[\s,]+/))
  .pipe(z.array(hexKey(32)));
const moment = text
  .transform(typed => DateTime.fromISO(typed.replace(' ', 'T')).toJSDate())
  .pipe(z.date('must be a time such as 2030-01-31T09:30+05:30'));
const reviewerSignIn = text
  .regex(
    /^\d{6} until \d{4}-(0[1-9]|1[0-2])-[0-3]\d$/,
    'must be 6 digits and a last day, such as "123456 until 2030-01-31"',
  )
  .transform(typed => ({ code: typed.slice(0, 6), lastDay: typed.slice(-10) }));

/** Keyed by the environment's own names; docs/install.md and docs/production.md explain them. */
const settingsSchema = z.object({
  PORT: port.default(3000),
  HOST: text.default('127.0.0.1'),
  PUBLIC_URL: webAddress,
  TRUSTED_PROXIES: text.optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),

  SWEEP_SECONDS: whole(60),
  TIME_CONFIRMED: moment.optional(),

  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/gas'),
  DATABASE_CONNECTIONS: whole(16),
  MQTT_URL: address(/^mqtts?$/, 'mqtts://user:password@host'),
  MQTT_SHARED_SUBSCRIPTION: z.stringbool().default(true),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.email('must be an e-mail address'),
  SMS_URL: address(
    /^https?$/,
    'http://host:13013/cgi-bin/sendsms?username=u&password=p&from=GAS',
  ),
  SMS_ENTITY_ID: text.regex(/^\d+$/, 'must be digits').optional(),
  SMS_TEMPLATE_IDS: templateIds.optional(),

  GATEWAY_URL: webAddress,
  GATEWAY_API_KEY: text,
  GATEWAY_PROFILE_ID: text,
  GATEWAY_WEBHOOK_KEY: text,
  GATEWAY_TIMEOUT_MS: whole(10_000),

  BACKOFFICE_KEY: text,
  METRICS_KEY: text.optional(),
  MASTER_KEY: hexKey(32),
  OTHER_MASTER_KEYS: keyList.default([]),
  REVIEWER_SIGN_IN: reviewerSignIn.optional(),
  VENDING_KEY: hexKey(20),
  SUPPLY_GROUP_CODE: z.string().regex(/^\d{6}$/, 'must be 6 digits'),

  SUPPLIER_NAME: text,
  SUPPLIER_ADDRESS: text.max(300).optional(),
  SUPPLIER_TAX_ID: text.max(60).optional(),
  HELPLINE: text,
  ESCALATION_CONTACT: text,
  PRIVACY_POLICY_URL: address(
    /^https?$/,
    'https://gas.example/privacy',
  ).optional(),
  LEAK_CONTACTS: contacts,
  CURRENCY: z.string().regex(/^[A-Z]{3}$/, 'must be a code such as INR'),
  TIME_ZONE: text.refine(
    zone => IANAZone.isValidZone(zone),
    'must be a zone such as Asia/Kolkata',
  ),
  PHONE_COUNTRY: z.custom<CountryCode>(
    code => typeof code === 'string' && isSupportedCountry(code),
    'must be a code such as IN',
  ),
  URGENT_ANSWER_HOURS: whole(24),
  ORDINARY_ANSWER_HOURS: whole(168),
  MOST_SCM_PER_HOUR: z.coerce.number().positive().default(10),

  REQUESTS_PER_MINUTE: whole(30_000),
  LOOKUPS_PER_MINUTE: whole(600),
  MISSED_LOOKUPS_PER_TEN_MINUTES: whole(10),
  PAYMENTS_PER_MINUTE: whole(60),
  COMPLAINTS_PER_DAY: whole(50),
  PHOTOS_PER_HOUR: whole(60),
  UNUSED_CODES_PER_HOUR: whole(400),
  STRANGER_SMS_PER_DAY: whole(2_000),
  FOREIGN_CODES_PER_HOUR: whole(30),
});

export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Names every setting that is missing or wrong at once, and never repeats a value. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in given ? `is wrong: ${message}` : 'is missing'}`;
  });
  throw new SettingsError(
    `Check these settings:\n${[...new Set(problems)].join('\n')}`,
  );
}
