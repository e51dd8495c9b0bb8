import type { FastifyInstance } from 'fastify';
import { invalidInput } from './refusal';

const DEEPEST_NESTING = 32;

/** Reads the text, not the value, so that nothing ever has to walk a deep one. */
function nestingRefusal(json: string) {
  let depth = 0;
  let isInString = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') isInString = !isInString;
    else if (isInString) at += Number(character === '\\');
    else if (character === ']' || character === '}') depth--;
    else if (character === '[' || character === '{') depth++;
    if (depth > DEEPEST_NESTING) {
      return invalidInput(
        `The body is nested deeper than the limit of ${DEEPEST_NESTING} levels.`,
      );
    }
  }
  return undefined;
}

/** Set on the root, so that it holds for whatever is added beside the API too. */
export function readBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      // Clients often label an empty POST as JSON, and mean no body by it.
      if (!body) return done(null, undefined);
      const refusal = nestingRefusal(body);
      return refusal ? done(refusal) : parseJson(request, body, done);
    },
  );
  // A webhook stays bytes until its signature has been checked.
  app.addHook('preValidation', ({ body }, _reply, done) =>
    done(Buffer.isBuffer(body) ? nestingRefusal(body.toString()) : undefined),
  );
}
