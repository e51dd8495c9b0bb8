import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addLinkCommands } from '../cli/src/backoffice/links';
import { startWorld } from './world';

test("the back office lists a meter's accounts and removes one by command", async () => {
  const world = await startWorld();
  onTestFinished(world.close);
  vi.stubEnv('SERVER_URL', world.url);
  vi.stubEnv('BACKOFFICE_KEY', world.backOfficeKey);
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  async function links(...words) {
    const program = new Command();
    addLinkCommands(program);
    await program.parseAsync(['links', ...words], { from: 'user' });
    return printed.mock.lastCall[0];
  }

  const meter = await world.sandbox.addMeter();
  const tenant = await world.addCustomer();
  await tenant.link(meter);
  const remove = () => links('remove', meter.consumerNumber, tenant.identifier);
  expect(await links('list', meter.consumerNumber)).toContain(
    tenant.identifier,
  );
  expect(await remove()).toBe('Link removed.');
  expect(await tenant.must('GET', '/meters')).toEqual({ meters: [] });
  await expect(remove()).rejects.toThrow('not linked to this meter');
});
