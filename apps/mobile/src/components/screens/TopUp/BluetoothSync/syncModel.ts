import type { Outcome } from '@smart-gas-meter/domain/meterFrames';
import { rateText } from '@smart-gas-meter/domain/money';
import type { IconName } from 'src/assets/icons/outlines';
import type { TimelineStep } from 'src/components/common';
import type { SyncProblem } from 'src/device/syncFailure';
import { t } from 'src/i18n';
import type { SyncStep } from 'src/sync/meterLink';
import type { Tone } from 'src/theme';
import { amountLabel, moneyLabel, sumLabel } from 'src/utils/format';
import {
  creditAdded,
  settingsChanges,
  type SyncRun,
  tokenDeliveries,
  type TokenDelivery,
  tokensThatWere,
} from './syncRun';

export type ShownProblem =
  | SyncProblem
  /** The sync ran, but the server did not accept the meter's signature. */
  | 'Unconfirmed'
  /** It ran without the credit that waits, which the phone still lacks or has got since. */
  | 'NotCollected'
  | 'JustCollected';

const PROBLEM_LOOKS: Record<ShownProblem, { icon: IconName; tone: Tone }> = {
  BluetoothDenied: { icon: 'bluetooth', tone: 'caution' },
  LocationDenied: { icon: 'location', tone: 'caution' },
  RadioOff: { icon: 'bluetoothOff', tone: 'caution' },
  LocationOff: { icon: 'location', tone: 'caution' },
  NoBluetooth: { icon: 'bluetoothOff', tone: 'problem' },
  RadioNotReady: { icon: 'bluetooth', tone: 'caution' },
  ScanThrottled: { icon: 'clock', tone: 'caution' },
  NotFound: { icon: 'search', tone: 'caution' },
  OutOfRange: { icon: 'signal', tone: 'caution' },
  Busy: { icon: 'mobile', tone: 'caution' },
  NoAnswer: { icon: 'meter', tone: 'caution' },
  UnsupportedMeter: { icon: 'meter', tone: 'problem' },
  LockedOut: { icon: 'lock', tone: 'problem' },
  Overflow: { icon: 'wallet', tone: 'caution' },
  Cancelled: { icon: 'closeCircle', tone: 'neutral' },
  Interrupted: { icon: 'mobile', tone: 'neutral' },
  SupplyClosed: { icon: 'lock', tone: 'neutral' },
  MeterReplaced: { icon: 'meter', tone: 'notice' },
  Unconfirmed: { icon: 'alert', tone: 'problem' },
  NotCollected: { icon: 'offline', tone: 'caution' },
  JustCollected: { icon: 'wallet', tone: 'notice' },
};

export const problemNotice = (problem: ShownProblem, serial: string) => ({
  ...PROBLEM_LOOKS[problem],
  title: t(`bluetooth.problem.${problem}.title`),
  message: t(`bluetooth.problem.${problem}.message`, { serial }),
});

export const stepTitle = (step: SyncStep) =>
  step.name === 'Sending'
    ? t('bluetooth.step.Sending', {
        position: step.position,
        total: step.count,
      })
    : t(`bluetooth.step.${step.name}`);

const refusalKey = (outcome?: Outcome) =>
  outcome === 'Old' || outcome === 'KeyExpired' || outcome === 'NotAuthentic'
    ? outcome
    : 'Unsupported';

export function deliveryLine({ token, delivery, answer }: TokenDelivery) {
  const words =
    delivery === 'refused'
      ? t(`bluetooth.refusal.${refusalKey(answer?.report.outcome)}`)
      : t(`bluetooth.delivery.${delivery}`);
  return { amount: amountLabel(token.amount, token.currency), words };
}

function tokenStep(found: TokenDelivery, title: string, sending: boolean) {
  const { amount, words } = deliveryLine(found);
  if (found.delivery === 'waiting') {
    const state = sending ? 'active' : 'ahead';
    return { title, state, detail: amount } as const;
  }
  const state = found.delivery === 'refused' ? 'failed' : 'done';
  const detail = t('bluetooth.step.outcome', { amount, words });
  return { title, state, detail } as const;
}

export function progressSteps(run: SyncRun): TimelineStep[] {
  const { step } = run;
  const found = step.name !== 'Preparing' && step.name !== 'Finding';
  const stepNamed = (name: 'Connecting' | 'Reading', done: boolean) =>
    ({
      title: stepTitle({ name }),
      state: step.name === name ? 'active' : done ? 'done' : 'ahead',
    }) as const;
  return [
    { title: stepTitle({ name: 'Finding' }), state: found ? 'done' : 'active' },
    stepNamed('Connecting', found),
    stepNamed('Reading', run.tokens !== null),
    ...tokenDeliveries(run).map((delivery, index, { length }) =>
      tokenStep(
        delivery,
        t('bluetooth.step.token', { position: index + 1, total: length }),
        step.name === 'Sending' && step.position === index + 1,
      ),
    ),
  ];
}

/** The headline of a sync that ran to its end. */
export function resultWords(run: SyncRun, currency?: string) {
  const [first] = tokensThatWere('added', run);
  const added = first && sumLabel(creditAdded(run), first.currency);
  const refused = tokensThatWere('refused', run).length;
  const sent = run.tokens?.length ?? 0;
  if (refused > 0 && refused === sent) {
    return {
      alarm: true,
      title: t('bluetooth.result.refusedTitle'),
      message: t('bluetooth.result.nothingAdded'),
    };
  }
  const nothingNew = sent > 0 ? 'alreadyThere' : 'onlyRead';
  const gained = added && t('bluetooth.result.added', { added });
  const lost = refused > 0 && t('bluetooth.result.refused', { count: refused });
  const credit =
    [gained, lost].filter(Boolean).join(' ') ||
    t(`bluetooth.result.${nothingNew}`);
  const settings = settingsChanges(run);
  const corrected = settings?.isAdjusted && t('bluetooth.result.corrected');
  const newRate =
    settings?.newRate &&
    currency &&
    t('bluetooth.result.newRate', {
      rate: moneyLabel(rateText(settings.newRate), currency),
    });
  return {
    alarm: false,
    title: t('bluetooth.result.title'),
    message: [credit, corrected, newRate].filter(Boolean).join(' '),
  };
}
