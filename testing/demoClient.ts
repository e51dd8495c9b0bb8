import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

/** Tests run the demo behind a trusted proxy, so that each can have an address, and so limits, of its own. */
export const BEHIND_PROXY = { TRUSTED_PROXIES: '127.0.0.1' };

export const newAddress = () =>
  `10.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`;
export const newMobile = () => `+9198${randomInt(1e7, 1e8)}`;

/** Asks again until `read` gives something truthy, and returns that. */
export async function eventually(read, what = 'the condition') {
  for (const giveUpAt = Date.now() + 20_000; Date.now() < giveUpAt;) {
    const found = await read();
    if (found) return found;
    await pause(25);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** Speaks to a running demo over HTTP, as a customer, the back office and the sandbox's operator. */
export function demoClient(url, backOfficeKey) {
  /** Gives `{status, body, headers}`, whatever the status. */
  async function call(
    method,
    path,
    { body, token, address = newAddress() } = {},
  ) {
    const reply = await fetch(`${url}${path}`, {
      method,
      headers: {
        'x-forwarded-for': address,
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson =
      bytes.length && reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** Gives the body, and throws on a refusal. */
  async function must(method, path, options) {
    const { status, body } = await call(method, path, options);
    if (status < 300) return body;
    throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
  }

  const control = (method, path, body) =>
    must(method, `/sandbox${path}`, { body });

  const sandbox = {
    control,
    addMeter: (details = {}) =>
      control('POST', '/meters', {
        customerName: 'Ravi Kumar',
        mobile: newMobile(),
        balance: 250,
        online: true,
        ...details,
      }),
    meter: ({ serial }) => control('GET', `/meters/${serial}`),
    setMeter: ({ serial }, switches) =>
      control('PATCH', `/meters/${serial}`, switches),
    burn: ({ serial }, scm) =>
      control('POST', `/meters/${serial}/burn`, { scm }),
    keyIn: ({ serial }, token) =>
      control('POST', `/meters/${serial}/keypad`, { token }),
    settle: ({ reference }, outcome, webhooks = 1) =>
      control('POST', `/payments/${reference}`, { outcome, webhooks }),
    payments: async () => (await control('GET', '/payments')).payments,
    setGateway: switches => control('PATCH', '/gateway', switches),
    setInbox: switches => control('PATCH', '/inbox', switches),
    advanceClock: advanceSeconds =>
      control('POST', '/clock', { advanceSeconds }),
    inbox: async to =>
      (await control('GET', `/inbox?to=${encodeURIComponent(to)}`)).messages,
    /** The six digits that `ask` causes to be sent to `to`. */
    async codeSentTo(to, ask) {
      const known = new Set((await sandbox.inbox(to)).map(({ id }) => id));
      await ask();
      return eventually(async () => {
        const fresh = (await sandbox.inbox(to)).filter(
          ({ id }) => !known.has(id),
        );
        const aboutCodes = fresh.filter(({ text }) => /code/i.test(text));
        return aboutCodes[0]?.text.match(/\b\d{6}\b/)?.[0];
      }, 'a code in the inbox');
    },
  };

  /** Signs in by code. The customer's `call` and `must` carry the session. */
  async function addCustomer(identifier = newMobile()) {
    const code = await sandbox.codeSentTo(identifier, () =>
      must('POST', '/auth/otp/request', { body: { identifier } }),
    );
    const { token, user } = await must('POST', '/auth/otp/verify', {
      body: { identifier, code },
    });
    const customer = {
      identifier,
      token,
      user,
      call: (method, path, body) => call(method, path, { body, token }),
      must: (method, path, body) => must(method, path, { body, token }),
      /** Takes a meter of the sandbox's, and gives it as the server shows it. */
      async link({ consumerNumber, mobile }, nickname) {
        const proof = await sandbox.codeSentTo(mobile, () =>
          customer.must('POST', '/meters/ownership-code', { consumerNumber }),
        );
        return customer.must('POST', '/meters', {
          consumerNumber,
          code: proof,
          nickname,
        });
      },
    };
    return customer;
  }

  const lookUp = ({ consumerNumber }) =>
    must('POST', '/quickpay/lookup', { body: { consumerNumber } });

  /** Opens a payment, as a guest unless a customer is given. */
  async function startPayment(meter, amount, customer) {
    const { meterId } = await lookUp(meter);
    const body = { requestId: randomUUID(), meterId, amount, guest: !customer };
    return must('POST', '/payments', { body, token: customer?.token });
  }

  /** The payment, once `isReady` says so of it. */
  const paymentWhen = ({ id }, isReady, customer) =>
    eventually(async () => {
      const payment = await must('GET', `/payments/${id}`, {
        token: customer?.token,
      });
      return isReady(payment) && payment;
    }, `a payment where ${isReady}`);

  /** Pays, and gives the payment with its token: delivered if the meter is online. */
  async function topUp(meter, amount, customer) {
    const payment = await startPayment(meter, amount, customer);
    await sandbox.settle(payment, 'Success');
    const { online } = await sandbox.meter(meter);
    return paymentWhen(
      payment,
      paid => (online ? paid.creditedAt : paid.creditToken),
      customer,
    );
  }

  return {
    url,
    backOfficeKey,
    call,
    must,
    backOffice: (method, path, body) =>
      must(method, path, { body, token: backOfficeKey }),
    sandbox,
    addCustomer,
    lookUp,
    startPayment,
    paymentWhen,
    topUp,
  };
}
