import type { z } from 'zod';
import { ReplyError } from './replyError';

export function firstFault({ issues: [issue] }: z.ZodError): string {
  return issue?.path.length ? `${issue.path.join('.')}: ${issue.message}` : (issue?.message ?? 'Not valid.');
}

export function readInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  const result = schema.safeParse(value);
  if (!result.success) throw new ReplyError(400, 'badRequest', firstFault(result.error));
  return result.data;
}
