import { DAY_MS, HOUR_MS, later } from '@smart-gas-meter/domain/time';
import { SimulatedMeter } from '@smart-gas-meter/sandbox/meters/simulatedMeter';
import {
  connect,
  setRate,
} from '@smart-gas-meter/server/testing/testManagement';
import { addMeter, testPlan } from '@smart-gas-meter/server/testing/testMeters';
import { expect, onTestFinished, test } from 'vitest';
import { openBackOfficeDesk } from '../../../testing/backOfficeDesk';

test('staff list late prices and drifting clocks, and accept a restarted counter', async () => {
  const desk = await openBackOfficeDesk();
  onTestFinished(desk.close);
  const [silent, fast] = [await addMeter(desk), await addMeter(desk)];
  await setRate(desk, testPlan, '2027-01-07', '60');
  desk.clock.advance(DAY_MS);
  await desk.runSweeps();
  await connect(desk, fast, later(desk.clock.now(), HOUR_MS));
  const json = async (...words) =>
    JSON.parse((await desk.run('meters', ...words)).out);

  expect(await json('late-prices', '--json')).toMatchObject([
    { serial: silent.serial },
  ]);
  expect((await desk.run('meters', 'clock-drifts')).out).toMatch(
    new RegExp(`${fast.serial} .* -3600`),
  );
  expect((await desk.run('meters', 'unknown-settings')).out).toMatch(
    /^No meter/,
  );

  const accept = () =>
    desk.run('meters', 'accept-counter', fast.serial, '--note', 'New board');
  expect(await accept()).toMatchObject({
    status: 1,
    err: expect.stringContaining('reused no counter'),
  });
  fast.device = new SimulatedMeter({
    ...fast.device.state,
    counter: 0,
    log: [],
  });
  await connect(desk, fast);
  expect((await accept()).status).toBe(0);
  await connect(desk, fast);
  expect(await json('settings', fast.serial)).toMatchObject({
    reportCounter: fast.device.state.counter,
    settingsAwaited: false,
  });
});
