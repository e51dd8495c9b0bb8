import type { RefusalBody } from '@smart-gas-meter/domain/wire/common';
import { isAxiosError } from 'axios';

/** Only `refused` is definite: after the others, the server may or may not have acted. */
type FailureKind = 'offline' | 'timeout' | 'fault' | 'refused';

/** Why a call failed. It keeps nothing of the request, so it is safe to report. */
export class CallFailure extends Error {
  override name = 'CallFailure';

  constructor(
    readonly kind: FailureKind,
    readonly code?: string,
    readonly status?: number,
    readonly retryAfterSeconds?: number,
  ) {
    super(code ?? kind);
  }
}

export function asFailure(error: unknown): CallFailure {
  if (error instanceof CallFailure) return error;
  if (!isAxiosError<Partial<RefusalBody> | null>(error)) {
    return new CallFailure('fault');
  }
  if (!error.response) {
    const late = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new CallFailure(late ? 'timeout' : 'offline');
  }
  const { status, data } = error.response;
  // A 4xx without our code came from something in between, such as a proxy.
  const kind = status < 500 && data?.code ? 'refused' : 'fault';
  return new CallFailure(kind, data?.code, status, data?.retryAfterSeconds);
}
