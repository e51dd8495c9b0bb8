import { CODE_LIFE_MINUTES } from '@smart-gas-meter/domain/wire/account';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import flame from '../../assets/flame.svg';
import { Field, type Typed } from '../../common/Field';
import { Problem } from '../../common/Problem';
import { api, dataOf } from '../../networking/api';
import { session, sessionLapsed } from '../../utils/kept';

export function SignIn({ supplierName }: { supplierName: string }) {
  const form = useForm<Typed>({ defaultValues: { identifier: '', code: '' } });
  const request = useMutation({
    mutationFn: ({ identifier = '' }: Typed) =>
      api.POST('/backoffice/auth/otp/request', { body: { identifier } }),
  });
  const verify = useMutation({
    mutationFn: ({ identifier = '', code = '' }: Typed) =>
      dataOf(
        api.POST('/backoffice/auth/otp/verify', { body: { identifier, code } }),
      ),
    onSuccess({ token }) {
      sessionLapsed.set(null);
      session.set(token);
    },
  });
  const isSent = request.isSuccess;
  const step = isSent ? verify : request;
  const { setFocus } = form;
  useEffect(() => setFocus(isSent ? 'code' : 'identifier'), [setFocus, isSent]);

  function startAgain() {
    form.resetField('code');
    verify.reset();
    request.reset();
  }

  return (
    <form
      className="panel stack"
      noValidate
      onSubmit={form.handleSubmit(
        typed => step.isPending || step.mutate(typed),
      )}>
      <img src={flame} alt="" width={44} height={44} />
      <div>
        <h1>{supplierName} desk</h1>
        <p className="soft">
          {isSent
            ? `If ${request.variables.identifier} is a member of staff, a code is on its way there.`
            : 'Sign in with a code that we e-mail to you.'}
        </p>
      </div>
      {!isSent && sessionLapsed.get() && (
        <p className="banner notice">
          Your session has ended, so new gas leaks do not show here. Sign in to
          go on where you were.
        </p>
      )}
      {isSent ? (
        <Field
          key="code"
          form={form}
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          hint={`It works for ${CODE_LIFE_MINUTES} minutes.`}
        />
      ) : (
        <Field
          form={form}
          name="identifier"
          label="Work e-mail"
          type="email"
          autoComplete="email"
        />
      )}
      <Problem error={step.error} />
      <button className="button main" aria-busy={step.isPending}>
        {isSent ? 'Sign in' : 'Send a code'}
      </button>
      {isSent && (
        <button type="button" className="button" onClick={startAgain}>
          Start again
        </button>
      )}
    </form>
  );
}
