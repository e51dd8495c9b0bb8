import type { ReactNode } from 'react';
import type { FieldSpec } from '../common/Field';
import type { Call } from '../networking/api';

/** A change in three steps: fill in, see the effect, confirm. */
export interface Act<Name extends string = string> {
  title: string;
  /** Only those who may make this call are offered the act. */
  call: Call;
  intro?: string;
  fields: Record<Name, FieldSpec>;
  /** Throws if the page that offered the act no longer holds. */
  check?(): Promise<void>;
  effect(
    typed: Record<Name, string>,
    requestId: string,
  ): ReactNode | Promise<ReactNode>;
  confirm: string;
  /** Gives what to tell the clerk. Each try from one dialog has the same request id. */
  run(typed: Record<Name, string>, requestId: string): Promise<ReactNode>;
}

export const act = <Name extends string>(steps: Act<Name>): Act => steps;

export const WHY: FieldSpec = {
  label: 'Why',
  hint: 'Kept in the action log, under your name.',
};
