import { systemClock } from '@smart-gas-meter/domain/time';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { expect, test } from 'vitest';
import { keepNothing } from '../store';
import { openInbox } from './inbox';
import { kannelRoutes, SEND_SMS_PATH } from './kannelRoutes';

async function sendSms(query) {
  const inbox = await openInbox(keepNothing(), systemClock);
  const app = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .register(kannelRoutes(inbox, 'secret'));
  const { statusCode } = await app.inject(`${SEND_SMS_PATH}?${query}`);
  return {
    statusCode,
    delivered: inbox.messagesTo().map(({ to, text }) => `${to} ${text}`),
  };
}

const SENDER = 'password=secret&from=GAS';

test.each([
  ['password=wrong&from=GAS&to=1', 403],
  [SENDER, 400],
  [`${SENDER}&to=`, 400],
  [`${SENDER}&to=abc`, 400],
  ['password=secret&to=1', 400],
])('%s is turned away with %i', async (query, statusCode) => {
  expect(await sendSms(query)).toEqual({ statusCode, delivered: [] });
});

test.each([
  ['to=%2B91&text=%E2%82%B95&charset=UTF-8&coding=2', ['+91 ₹5']],
  ['to=%2B91&text=%E2%82%B95&charset=UTF-8', ['+91 ?5']],
  ['to=1+2&text=Hello', ['2 Hello', '1 Hello']],
])('%s is delivered as Kannel would', async (query, delivered) => {
  expect(await sendSms(`${SENDER}&${query}`)).toEqual({
    statusCode: 202,
    delivered,
  });
});
