import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { addComplainant } from '../testing/testComplaints';
import { startPaymentServer } from '../testing/testPayments';
import { jpegPhoto } from '../testing/testPhotos';
import { addUser } from '../testing/testUsers';

const server = await startPaymentServer();
afterAll(() => server.close());

/** Who each rule turns away, besides a caller who is signed out, has a made-up session or has deleted the account. */
const ALSO_REFUSED = {
  anyAccount: [],
  linkedAccount: ['stranger', 'removedLink'],
  ownerAlone: ['stranger', 'housemate'],
  backOffice: ['stranger', 'owner'],
};

const anyone = { rule: 'anyone' };
const anyAccount = { rule: 'anyAccount' };
const payer = { rule: 'ownerAlone', id: ({ payment }) => payment.id };
const author = { rule: 'ownerAlone', id: ({ complaint }) => complaint.id };

/**
 * Every route, but for those under /backoffice and /meters/:meterId, whose
 * rule follows from the path. A route that is missing here fails the test.
 */
const RULES = {
  'GET /openapi.json': anyone,
  'GET,HEAD /health': anyone,
  'GET /config': anyone,
  'GET /desk': anyone,
  'GET /desk/': anyone,
  'GET /desk/assets/:file': anyone,
  'POST /auth/otp/request': anyone,
  'POST /auth/otp/verify': anyone,
  'POST /quickpay/lookup': anyone,
  'POST /quickpay/challenge': anyone,
  'POST /quickpay/sync': anyone,
  'POST /quickpay/settings': anyone,
  'GET /delete-account': anyone,
  'POST /delete-account': anyone,
  'POST /webhooks/gateway': anyone,
  'GET,POST /checkout/return': anyone,

  'GET /metrics': { rule: 'backOffice' },

  'POST /auth/sign-out': anyAccount,
  'GET /account': anyAccount,
  'DELETE /account': anyAccount,
  'GET /settings': anyAccount,
  'PATCH /settings': anyAccount,
  'GET /meters': anyAccount,
  'GET /offered-meters': anyAccount,
  'POST /meters': anyAccount,
  'POST /meters/ownership-code': anyAccount,
  'GET /notices': anyAccount,
  'POST /notices/seen': anyAccount,
  'GET /waiting-tokens': anyAccount,
  'GET /complaints': anyAccount,
  'POST /complaint-photos': anyAccount,

  'POST /payments': {
    rule: 'linkedAccount',
    body: ({ meter }) => ({
      requestId: randomUUID(),
      meterId: meter.id,
      amount: 500,
      guest: false,
    }),
  },
  'GET /payments/:id': payer,
  'POST /payments/:id/cancel': payer,
  'POST /payments/:id/reports': { ...payer, body: signedUpload },

  'POST /complaints': {
    rule: 'linkedAccount',
    body: ({ meter }) => ({
      requestId: randomUUID(),
      meterId: meter.id,
      category: 'Other',
      description: 'The cover is loose.',
    }),
  },
  'GET /complaints/:id': author,
  'POST /complaints/:id/seen': { ...author, body: () => ({ entries: 1 }) },
  'POST /complaints/:id/reopen': author,
  'POST /complaints/:id/revisions': author,
  'POST /complaints/:id/photos': {
    ...author,
    body: ({ photo }) => ({ photoId: photo.id }),
  },
  'POST /complaints/:id/comments': {
    ...author,
    body: () => ({ requestId: randomUUID(), note: 'Still no gas.' }),
  },
  'GET /complaint-photos/:id': {
    rule: 'ownerAlone',
    id: ({ photo }) => photo.id,
  },
};

function signedUpload({ meter }) {
  const { command, report } = server.exchangeWith(meter);
  const base64 = bytes => Buffer.from(bytes).toString('base64');
  return { exchanges: [{ command: base64(command), report: base64(report) }] };
}

function ruleOf({ method, url }) {
  if (url.startsWith('/backoffice/auth/otp/')) return anyone;
  if (url.startsWith('/backoffice/')) return { rule: 'backOffice' };
  if (url.startsWith('/meters/:meterId')) return { rule: 'linkedAccount' };
  return RULES[`${method} ${url}`];
}

async function ownRecordsOf({ meter, user, upload, complaintThatIs }) {
  const photo = (await upload(await jpegPhoto())).body;
  return {
    photo,
    payment: await server.pay(meter, { user }),
    complaint: await complaintThatIs('Open', { photoIds: [photo.id] }),
  };
}

/** An owner with a meter, and all who might ask about it. */
async function setScene({ withRecords }) {
  const owner = await addComplainant(server);
  const { meter, user } = owner;
  const linked = () => addUser(server, { meters: [meter] });
  const [housemate, removedLink, deleted] = [
    await linked(),
    await linked(),
    await linked(),
  ];
  await server.call('DELETE', `/meters/${meter.id}`, removedLink);
  await server.call('DELETE', '/account', deleted);
  return {
    meter,
    ...(withRecords && (await ownRecordsOf(owner))),
    callers: {
      signedOut: {},
      madeUp: { token: 'x'.repeat(43) },
      deleted,
      removedLink,
      housemate,
      stranger: (await addComplainant(server)).user,
      owner: user,
      backOffice: { token: server.settings.BACKOFFICE_KEY },
    },
  };
}

const TURNED_AWAY =
  /^40[14] (NotSignedIn|NotBackOffice|(Meter|Payment|Complaint|Photo)NotFound)$/;

async function answerTo(caller, route, scene) {
  const { id = () => randomUUID(), body = () => undefined } = ruleOf(route);
  const url = route.url.replace(/:(\w+)/g, (_, name) =>
    name === 'meterId' ? scene.meter.id : name === 'id' ? id(scene) : '0',
  );
  const reply = await server.call(route.method, url, {
    token: scene.callers[caller].token,
    body: body(scene),
  });
  return `${reply.status} ${reply.body.code ?? 'ok'}`;
}

const routes = server.app.declaredRoutes.map(route => ({
  ...route,
  name: `${route.method} ${route.url}`,
}));

test('every route has a rule, and every rule a route', () => {
  const names = routes.map(({ name }) => name);
  expect(routes.filter(route => !ruleOf(route))).toEqual([]);
  expect(Object.keys(RULES).filter(name => !names.includes(name))).toEqual([]);
});

/** The back office is asked about made-up ids, so its many routes leave a scene as it was. */
const backOfficeScene = await setScene({ withRecords: false });

test.each(routes.filter(route => ruleOf(route)?.rule !== 'anyone'))(
  '$name refuses every caller with no right to it',
  async route => {
    const { rule } = ruleOf(route);
    const scene =
      rule === 'backOffice'
        ? backOfficeScene
        : await setScene({ withRecords: rule === 'ownerAlone' });
    const refused = ['signedOut', 'madeUp', 'deleted', ...ALSO_REFUSED[rule]];
    if (rule !== 'backOffice') refused.push('backOffice');
    for (const caller of refused) {
      expect(await answerTo(caller, route, scene), caller).toMatch(
        rule === 'backOffice' ? /^401 NotBackOffice$/ : TURNED_AWAY,
      );
    }
    // The same request gets through for its rightful caller, so it was the caller that was refused.
    const [rightful, refusal] =
      rule === 'backOffice'
        ? ['backOffice', /^(401|5)/]
        : ['owner', TURNED_AWAY];
    expect(await answerTo(rightful, route, scene)).not.toMatch(refusal);
  },
);

test.each(
  routes.filter(
    route => route.method === 'GET' && ruleOf(route)?.rule === 'anyAccount',
  ),
)("$name shows nothing of another account's", async ({ url }) => {
  const { meter, payment, complaint, callers } = await setScene({
    withRecords: true,
  });
  const secrets = [
    meter.id,
    meter.serial,
    payment.creditToken.token,
    complaint.id,
    callers.owner.id,
  ];
  for (const caller of [callers.stranger, callers.removedLink]) {
    const { status, body } = await server.call('GET', url, caller);
    expect(status).toBe(200);
    expect(
      secrets.filter(secret => JSON.stringify(body).includes(secret)),
    ).toEqual([]);
  }
});
