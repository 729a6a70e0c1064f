import type { z } from 'zod';
import { ServiceFailure } from './ServiceFailure';

export function parseReply<Parsed>(schema: z.ZodType<Parsed>, json: unknown): Parsed {
  const { success, data, error } = schema.safeParse(json);
  if (success) return data;
  const [issue] = error.issues;
  const where = issue?.path.join('.') || 'the top';
  throw new ServiceFailure(`sent a reply in an unexpected form, at ${where}: ${issue?.message}`);
}
