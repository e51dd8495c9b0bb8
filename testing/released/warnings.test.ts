import { expect, onTestFinished, test } from 'vitest';
import { Cleanup } from '../../cli/src/demo/cleanup';
import { machineTime } from './cases.json';
import { releasedDatabase, upgrade } from './releasedDemo';

const LOW = '+919000000002';
const OFF = '+919000000003';

test(
  'an upgrade repeats no warning, and sends the one that had yet to leave',
  { timeout: 180_000 },
  async () => {
    const cleanup = new Cleanup();
    onTestFinished(() => cleanup.run());
    const database = await releasedDatabase(cleanup);
    // Both accounts of the low meter were warned twice; the last e-mail is still due.
    await database.client.query(
      `insert into notices (user_id, meter_id, once_key, content, at, message_due_at)
     select user_id, meter_id, gen_random_uuid(),
       jsonb_build_object('kind', 'LowBalance', 'meterId', meter_id, 'balance', '99.00'),
       last_reading_at, case when turn = 2 and phone is null then $2::timestamptz end
     from generate_series(1, 2) as turn, meters
     join meter_links on meter_id = meters.id join users on users.id = user_id
     where mobile = $1 order by turn`,
      [LOW, machineTime],
    );
    const {
      rows: [{ email }],
    } = await database.client.query(
      `select email from users join notices on user_id = users.id where message_due_at is not null`,
    );

    const inboxes = ({ sandbox }) =>
      Promise.all([LOW, OFF, email].map(sandbox.inbox));
    let earlier;
    const demo = await upgrade(database, cleanup, async still => {
      earlier = new Set((await inboxes(still)).flat().map(({ id }) => id));
    });
    await demo.sandbox.advanceClock(60);
    const fresh = (await inboxes(demo)).map(inbox =>
      inbox.filter(({ id }) => !earlier.has(id)).map(({ text }) => text),
    );
    expect(fresh).toEqual([
      [],
      [],
      [expect.stringMatching(/low balance.*INR 20\.18/)],
    ]);
  },
);
