import { t } from 'src/i18n';
import { asFailure, type CallFailure } from 'src/networking';

interface FailureWords {
  /** What happened. */
  title: string;
  /** What to do next. */
  message: string;
}

function wordsKey({ kind, code }: CallFailure) {
  if (kind !== 'refused') return kind;
  if (code === 'TooManyTries') return 'tooManyTries';
  if (code === 'MeterRemoved') return 'meterRemoved';
  return code?.endsWith('NotFound') ? 'notFound' : 'refused';
}

/** How long a refusal asks the customer to wait, such as "10 minutes". */
export function waitText(error: unknown): string {
  const seconds = asFailure(error).retryAfterSeconds ?? 60;
  return t('common.minutes', { count: Math.max(1, Math.ceil(seconds / 60)) });
}

export function failureWords(error: unknown): FailureWords {
  const key = wordsKey(asFailure(error));
  return {
    title: t(`common.failure.${key}.title`),
    message: t(`common.failure.${key}.message`, { wait: waitText(error) }),
  };
}

/** One line for a banner. `byCode` holds a feature's own words for its refusals. */
export function failureLine(
  error: unknown,
  byCode: Partial<Record<string, string>> = {},
): string {
  return (
    byCode[asFailure(error).code ?? ''] ??
    t('common.failure.line', { ...failureWords(error) })
  );
}
