import { expect, onTestFinished, test } from 'vitest';
import { createOwnedDatabase } from '../testing/testDatabase';
import { addMeter } from '../testing/testMeters';
import { startTestServer } from '../testing/testServer';

test.each([
  ['SQL_ASCII', 'Mrs. Zoë D’Souza शर्मा', ['MRS ZO', "zoë d'sou", 'शर्']],
  ['LATIN1', "Mrs. Zoë D'Souza", ['MRS ZO', 'zoë dsou']],
])(
  'an ordinary owner migrates a %s database, and names are found in it',
  async (encoding, customerName, searches) => {
    const database = await createOwnedDatabase(encoding);
    const server = await startTestServer({ database });
    onTestFinished(() => server.close());
    const { id } = await addMeter(server, { customerName });
    await addMeter(server);

    for (const typed of searches) {
      const { body } = await server.backOffice(
        'GET',
        `/backoffice/consumers?q=${encodeURIComponent(typed)}`,
      );
      expect(body.items, typed).toMatchObject([{ meterId: id, customerName }]);
    }
  },
);
