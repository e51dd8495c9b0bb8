/** The code in the newest message to a number or address. */
export const lastCodeTo = (server, to) =>
  /\d{6}/.exec(server.messages.findLast(message => message.to === to).text)[0];

export const otherThan = code => (code === '000000' ? '000001' : '000000');

export const askForCode = (server, identifier, { address, callerId } = {}) =>
  server.call('POST', '/auth/otp/request', {
    body: { identifier, callerId },
    address,
  });

export const tryCode = (server, identifier, code, { address, callerId } = {}) =>
  server.call('POST', '/auth/otp/verify', {
    body: { identifier, code, callerId },
    address,
  });

/** Signs in as a customer does; `to` is the identifier as it is stored. */
export async function signIn(server, identifier, to = identifier) {
  await askForCode(server, identifier);
  return (await tryCode(server, identifier, lastCodeTo(server, to))).body;
}

export const askForOwnershipCode = (server, { token }, meter, options = {}) =>
  server.call('POST', '/meters/ownership-code', {
    token,
    body: { consumerNumber: meter.consumerNumber },
    ...options,
  });

export const tryLink = (server, { token }, meter, code, nickname?) =>
  server.call('POST', '/meters', {
    token,
    body: { consumerNumber: meter.consumerNumber, code, nickname },
  });

export async function linkWithCode(server, user, meter, nickname?) {
  await askForOwnershipCode(server, user, meter);
  return tryLink(
    server,
    user,
    meter,
    lastCodeTo(server, meter.mobile),
    nickname,
  );
}

/** How many replies had each refusal code, with successes under `ok`. */
export function tally(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const outcome = status < 300 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
