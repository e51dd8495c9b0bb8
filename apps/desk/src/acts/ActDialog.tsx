import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { Dialog } from '../common/Dialog';
import { Field, type Typed } from '../common/Field';
import { Icon } from '../common/Icon';
import { Problem } from '../common/Problem';
import { CallFailed } from '../networking/api';
import type { Act } from './act';

const focus = (element: HTMLElement | null) => element?.focus();

export function ActDialog({ act, onClose }: { act: Act; onClose(): void }) {
  const [requestId] = useState(() => newId());
  const fields = Object.entries(act.fields);
  const form = useForm<Typed>({
    defaultValues: Object.fromEntries(
      fields.map(([name, { initial, choices = {} }]) => [
        name,
        initial ?? Object.keys(choices)[0] ?? '',
      ]),
    ),
  });
  const { isDirty } = form.formState;
  const review = useMutation({
    async mutationFn(typed: Typed) {
      await act.check?.();
      return act.effect(typed, requestId);
    },
    // A review changes nothing, so nothing is read again.
    onSettled() {},
  });
  const [isInDoubt, setIsInDoubt] = useState(false);
  const change = useMutation({
    async mutationFn(typed: Typed) {
      // After a lost reply, what has changed may be this very act.
      if (!isInDoubt) await act.check?.();
      return act.run(typed, requestId).catch((error: unknown) => {
        setIsInDoubt(error instanceof CallFailed && !error.isRefusal);
        throw error;
      });
    },
  });

  function dismiss() {
    if (change.isPending) return;
    const question = isInDoubt
      ? 'This may have been done. Close without finding out?'
      : 'Discard what you have typed?';
    if (change.isSuccess || !isDirty || window.confirm(question)) onClose();
  }

  function goBack() {
    change.reset();
    review.reset();
    setTimeout(() => form.setFocus(fields[0]?.[0] ?? ''));
  }

  return (
    <Dialog title={act.title} onDismiss={dismiss}>
      <form
        className="stack"
        noValidate
        hidden={review.isSuccess}
        onSubmit={form.handleSubmit(typed => review.mutate(typed))}>
        {act.intro && <p className="soft">{act.intro}</p>}
        <div className="questions">
          {fields.map(([name, spec]) => (
            <Field key={name} form={form} name={name} {...spec} />
          ))}
        </div>
        <Problem error={review.error} />
        <div className="line">
          <button className="button main" aria-busy={review.isPending}>
            Review
          </button>
          <button type="button" className="button" onClick={dismiss}>
            Cancel
          </button>
        </div>
      </form>
      {review.isSuccess && !change.isSuccess && (
        <div className="stack">
          {/* The focus goes to the effect, so that a second Enter cannot confirm it unread. */}
          <section
            className="well stack"
            aria-label="What will happen"
            tabIndex={-1}
            ref={focus}>
            <h3>What will happen</h3>
            {review.data}
          </section>
          <Problem error={change.error} />
          {isInDoubt && change.isError && (
            <p>
              It may have been done. Confirm again to find out: it will not be
              done twice.
            </p>
          )}
          <div className="line">
            <button
              className="button main"
              aria-busy={change.isPending}
              onClick={() =>
                change.isPending || change.mutate(review.variables)
              }>
              {act.confirm}
            </button>
            <button
              className="button"
              disabled={change.isPending || isInDoubt}
              onClick={goBack}>
              Back
            </button>
            <button className="button" onClick={dismiss}>
              Cancel
            </button>
          </div>
        </div>
      )}
      {change.isSuccess && (
        <div className="stack">
          <div className="banner good" role="status">
            <Icon name="tick" />
            <div className="stack">{change.data}</div>
          </div>
          <div className="line">
            {/* A double click on the step before must not close this one unread. */}
            <button
              className="button main"
              ref={focus}
              onClick={({ detail }) => detail < 2 && onClose()}>
              Done
            </button>
          </div>
        </div>
      )}
    </Dialog>
  );
}
