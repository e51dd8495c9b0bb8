import { MESSAGE_KINDS } from '@smart-gas-meter/server/messages/wording';
import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addSmsTemplatesCommand } from './smsTemplates';

test('each template is printed in both languages, with its blanks as a DLT portal marks them', () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  const program = new Command();
  addSmsTemplatesCommand(program);
  program.parse(['sms-templates', '--supplier', 'City Gas'], { from: 'user' });
  const lines = printed.mock.calls.flat();
  expect(lines).toHaveLength(MESSAGE_KINDS.length * 2);
  expect(lines).toContain(
    'LowBalance.en\tCity Gas: low balance. Your meter ending {#var#} has {#var#} left. Recharge soon to keep your gas on.',
  );
});
