import { moneyText } from '@smart-gas-meter/domain/money';
import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import { inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { numberIn, referenceOf } from '../complaints/reference';
import type { Api } from '../http/api';
import { decimal, instantText, storableText } from '../http/schemas';
import { readReference } from '../payments/references';
import type { Services } from '../services';
import { NAME_KEYS, plainName, surnameFirst } from '../supplies/nameKeys';
import { meters } from '../supplies/tables';
import { readMobile } from '../users/identifier';

const MOST_FOUND = 20;

const foundSchema = z.object({
  meterId: z.string(),
  consumerNumber: z.string(),
  customerName: z.string(),
  mobile: z.string(),
  address: z.string(),
  balance: decimal,
  closedAt: instantText.nullable(),
  matchedBy: z.enum([
    'ConsumerNumber',
    'Mobile',
    'Serial',
    'Payment',
    'Complaint',
    'LinkedAccount',
    'Name',
  ]),
  reference: z
    .string()
    .nullable()
    .describe('Of the payment or complaint that matched'),
});
type Match = Pick<
  z.output<typeof foundSchema>,
  'meterId' | 'matchedBy' | 'reference'
>;
type Way = [matchedBy: Match['matchedBy'], supplyIds: SQL, reference?: string];

const startingWith = (key: SQL, start: SQL): Way => [
  'Name',
  sql`select id from supplies where starts_with(${key}, ${start}) order by ${key}`,
];

function byName(typed: string): Way[] {
  const start = plainName(sql`${typed}::text`);
  return [
    ...Object.values(NAME_KEYS).map(key => startingWith(key, start)),
    // Callers leave their middle names out.
    startingWith(NAME_KEYS.last, surnameFirst(start)),
  ];
}

/** Ten digits may be a consumer number, a mobile or a reference, so every reading is tried. */
function waysToRead({ settings }: Services, typed: string): Way[] {
  const digits = ungroupedDigits(typed);
  const mobile = readMobile(typed, settings.PHONE_COUNTRY);
  const reference = readReference(typed);
  const complaint = numberIn(typed) ?? 0;
  return [
    [
      'ConsumerNumber',
      sql`select id from supplies where consumer_number = ${digits} order by opened_at desc`,
    ],
    ['Mobile', sql`select id from supplies where mobile = ${mobile}`],
    [
      'Serial',
      sql`select supply_id from installations
      where device_id = (select id from devices where serial = ${digits}) order by started_at desc`,
    ],
    [
      'Payment',
      sql`select supply_id from payments where reference = ${reference}`,
      reference,
    ],
    [
      'Complaint',
      sql`select supply_id from complaints where number = ${complaint}`,
      referenceOf(complaint),
    ],
    [
      'LinkedAccount',
      sql`select supply_id from meter_links join users on users.id = user_id
      where users.phone = ${mobile} or users.email = ${typed.toLowerCase()}`,
    ],
    ...(/\p{L}/u.test(typed) ? byName(typed) : []),
  ];
}

async function search(services: Services, typed: string) {
  const { db } = services;
  const selects = waysToRead(services, typed).map(
    ([matchedBy, supplyIds, reference = null]) =>
      sql`select *, ${matchedBy}::text as "matchedBy", ${reference}::text as reference
        from (${supplyIds} limit ${MOST_FOUND + 1}) as found ("meterId")`,
  );
  const { rows: matches } = await db.execute<Match>(
    sql.join(selects, sql` union all `),
  );
  const ids = [...new Set(matches.map(({ meterId }) => meterId))];
  const rows = await db
    .select()
    .from(meters)
    .where(inArray(meters.id, ids.slice(0, MOST_FOUND)));
  const placeOf = ({ id, closedAt }: (typeof rows)[number]) =>
    ids.indexOf(id) + (closedAt ? ids.length : 0);
  const items = rows
    .sort((a, b) => placeOf(a) - placeOf(b))
    .flatMap(meter => {
      const match = matches.find(({ meterId }) => meterId === meter.id);
      const balance = moneyText(meter.balance);
      const closedAt = meter.closedAt?.toISOString() ?? null;
      return match ? { ...meter, ...match, balance, closedAt } : [];
    });
  return { items, more: ids.length > MOST_FOUND };
}

export function searchRoute(api: Api, services: Services): void {
  api.get(
    '/backoffice/consumers',
    {
      config: { access: 'backOffice', role: 'Agent' },
      schema: {
        summary: `Up to ${MOST_FOUND} supplies by consumer number, mobile, serial, name or a reference; open ones first`,
        querystring: z.object({ q: storableText.trim().min(1).max(254) }),
        response: {
          200: z.object({ items: z.array(foundSchema), more: z.boolean() }),
        },
      },
    },
    ({ query }) => search(services, query.q),
  );
}
