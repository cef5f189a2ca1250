import { z } from 'zod';

const fieldError = z.object({
  path: z.string().describe('The field, as in `passengers.0.passportExpiry`.'),
  code: z.string(),
});

export const problemSchema = z
  .looseObject({
    title: z.string(),
    status: z.int(),
    code: z.string().describe('Stable. The app turns it into a sentence.'),
    detail: z.string(),
    errors: z.array(fieldError).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document.' });

interface Extensions extends Record<string, unknown> {
  errors?: z.infer<typeof fieldError>[];
  retryAfterSeconds?: number;
}

/** An expected failure. `detail` is for integrators, and never repeats what a traveller typed. */
export class Problem extends Error {
  readonly status: number;
  readonly code: string;
  readonly extensions: Extensions;

  constructor(status: number, code: string, detail: string, extensions: Extensions = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.extensions = extensions;
  }
}

/** Also the answer for what belongs to another account, so that ids reveal nothing. */
export function notFound(what: string): Problem {
  return new Problem(404, 'not_found', `There is no such ${what}.`);
}

/** A refusal that belongs beside one field. */
export function fieldProblem(status: number, path: string, code: string, detail: string): Problem {
  return new Problem(status, code, detail, { errors: [{ path, code }] });
}
