import { randomUUID } from 'node:crypto';
import { CODE_DIGITS } from '@smart-gas-meter/domain/wire/account';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/api';
import { addressOf } from '../http/caller';
import { invalidInput, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { redeemCode, sendCode } from '../sign-in/codes';
import { provingAccount } from '../sign-in/purposes';
import { typedCode } from '../sign-in/schemas';
import { requireContact } from '../users/identifier';
import { languageOf } from '../users/language';
import { typedIdentifier } from '../users/schemas';
import { users } from '../users/tables';
import {
  askingPage,
  codePage,
  deletedPage,
  noAccountPage,
  PAGE_POLICY,
} from './deletionPages';

const formSchema = z.object({
  identifier: typedIdentifier,
  callerId: z.guid(),
  code: z.string().optional(),
});

/** Gives the page that comes next. Only the holder of a code learns whether there was an account. */
async function takeStep(
  services: Services,
  address: string,
  { identifier, callerId, code: typed }: z.output<typeof formSchema>,
) {
  const contact = requireContact(services.settings, identifier);
  const purpose = await provingAccount(services, 'deleteAccount', contact, {
    address,
    callerId,
  });
  if (typed === undefined) {
    await sendCode(
      services,
      purpose,
      contact,
      code => ({ kind: 'DeleteAccountCode', code }),
      await languageOf(services.db, contact),
    );
    return codePage;
  }
  const code = typedCode.safeParse(typed).data;
  if (!code) throw invalidInput(`The code has ${CODE_DIGITS} digits.`);
  const deleted = await redeemCode(services, purpose, code, tx =>
    tx.delete(users).where(eq(users[contact.kind], contact.value)).returning(),
  );
  return deleted.length > 0 ? deletedPage : noAccountPage;
}

const show = (reply: FastifyReply, html: string) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', PAGE_POLICY)
    .send(html);

/** The page that the stores ask for, for someone who no longer has the app. */
export function deletionRoutes(api: Api, services: Services): void {
  const config = { access: 'public' } as const;
  const supplier = services.settings.SUPPLIER_NAME;
  api.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  api.get(
    '/delete-account',
    { config, schema: { summary: 'The web page that deletes an account' } },
    (_request, reply) =>
      show(
        reply,
        askingPage({ supplier, identifier: '', callerId: randomUUID() }),
      ),
  );

  api.post(
    '/delete-account',
    {
      config,
      schema: {
        summary: "That page's form: sends a code, or deletes with one",
        consumes: ['application/x-www-form-urlencoded'],
        body: formSchema,
      },
    },
    async (request, reply) => {
      const facts = { ...request.body, supplier };
      try {
        const next = await takeStep(services, addressOf(request), request.body);
        return show(reply, next(facts));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const same = facts.code === undefined ? askingPage : codePage;
        return show(
          reply.code(error.statusCode),
          same({ ...facts, problem: error.message }),
        );
      }
    },
  );
}
