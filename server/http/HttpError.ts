import * as z from 'zod';

const MAX_PROBLEMS = 3;

/** A refusal whose message is fit to show to the learner. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const signedOut = () =>
  new HttpError(401, 'Please sign in again.', { 'www-authenticate': 'Bearer' });

export const describeProblems = ({ issues }: z.core.$ZodError): string =>
  issues
    .slice(0, MAX_PROBLEMS)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');

export function parseBody<Body>(schema: z.core.$ZodType<Body>, body: unknown): Body {
  const result = z.safeParse(schema, body);
  if (result.success) return result.data;
  throw new HttpError(400, `The request is not valid. ${describeProblems(result.error)}`);
}
