import { TOKEN_DIGITS } from '@smart-gas-meter/domain/meterFrames';
import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import {
  decodeCreditToken,
  type TokenProblem,
} from '@smart-gas-meter/sts/creditToken';
import { KEY_BYTES } from '@smart-gas-meter/sts/misty1';
import type { Command } from 'commander';
import { CommandError } from './commandError';

const KEY_DIGITS = KEY_BYTES * 2;

const PROBLEMS: Record<TokenProblem, string> = {
  Malformed: `That is not a token: it must have ${TOKEN_DIGITS} digits and be at most 73786976294838206463.`,
  NotCredit: 'That is not a credit token. Check the digits.',
  NotAuthentic:
    'The token fails its check: a digit is wrong, or it is for another key.',
};

function decode(groups: string[], { decoderKey }: { decoderKey: string }) {
  const hex = decoderKey.trim();
  if (hex.length !== KEY_DIGITS || /[^0-9a-f]/i.test(hex)) {
    throw new CommandError(`The decoder key must be ${KEY_DIGITS} hex digits.`);
  }
  const digits = ungroupedDigits(groups.join(''));
  const credit = decodeCreditToken(Buffer.from(hex, 'hex'), digits);
  if (!credit.ok) throw new CommandError(PROBLEMS[credit.problem]);
  const { subclass, tid, units } = credit;
  console.log(JSON.stringify({ subclass, tid, units: String(units) }));
}

export function addTokenCommands(program: Command): void {
  program
    .command('token')
    .description('work with STS credit tokens')
    .command('decode')
    .description('print the subclass, TID and units of a credit token as JSON')
    .requiredOption(
      '--decoder-key <hex>',
      `the meter's key, ${KEY_DIGITS} hex digits`,
    )
    .argument(
      '<digits...>',
      `the ${TOKEN_DIGITS} digits; spaces and dashes are ignored`,
    )
    .action(decode);
}
