import type { FastifySerializerCompiler } from 'fastify/types/schema';
import { z } from 'zod';

/**
 * Checks a reply against its schema and drops what that does not name, so a
 * column cannot leak. Each schema is compiled at its first use, to keep starts quick.
 */
export const replySerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  let compiled: z.ZodType | undefined;
  return reply => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
};
