import {
  TOKEN_DIGITS,
  type Outcome,
} from '@smart-gas-meter/domain/meterFrames';
import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import { useId, useState, type FormEvent } from 'react';
import { useSandboxAction } from '../sandboxApi';

const ANSWERS: Record<Exclude<Outcome, 'Read'>, string> = {
  Applied: 'Accepted. The credit is on the meter.',
  Used: 'Already used. A token counts only once.',
  Old: 'Refused: it is older than the meter remembers.',
  KeyExpired: 'Refused: the meter’s key has expired.',
  NotAuthentic: 'Refused: a digit is wrong, or it is for another meter.',
  Unsupported: 'Refused: that is not a gas credit token.',
  Overflow: 'Refused: the meter cannot hold that much credit.',
  LockedOut: 'Locked for a while, after three bad entries.',
};

export function Keypad({ path }: { path: string }) {
  const id = useId();
  const [typed, setTyped] = useState('');
  const [answer, setAnswer] = useState('');
  const { act, busy, problem } = useSandboxAction();

  async function enter(event: FormEvent) {
    event.preventDefault();
    const token = ungroupedDigits(typed);
    if (/\D/.test(token)) {
      setAnswer('A token has only digits.');
      return;
    }
    if (token.length !== TOKEN_DIGITS) {
      setAnswer(
        `A token has ${TOKEN_DIGITS} digits, and that has ${token.length}.`,
      );
      return;
    }
    setAnswer('');
    const reply = await act<{ outcome: keyof typeof ANSWERS }>('POST', path, {
      token,
    });
    if (reply) setAnswer(ANSWERS[reply.outcome]);
    if (reply?.outcome === 'Applied') setTyped('');
  }

  return (
    <form className="keypad" onSubmit={enter}>
      <label htmlFor={id} className="soft">
        Keypad
      </label>
      <input
        id={id}
        className="field"
        inputMode="numeric"
        autoComplete="off"
        placeholder="20-digit token from a receipt"
        value={typed}
        onChange={event => setTyped(event.target.value)}
      />
      <button className="chip main" disabled={busy}>
        Enter
      </button>
      <output className="soft">{answer || problem}</output>
    </form>
  );
}
