import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { Problem } from './problem.ts';

const MAX_DEPTH = 12;
const MAX_ERRORS = 50;

/** What no route takes: nesting past the limit, or text that PostgreSQL cannot store. */
function unusable(value: unknown, depth = 0): string | undefined {
  if (typeof value === 'string') {
    return value.includes('\0') || !value.isWellFormed()
      ? 'Text must be well-formed Unicode with no NUL.'
      : undefined;
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth >= MAX_DEPTH) return `JSON may be nested ${MAX_DEPTH} deep at most.`;
  for (const item of Object.values(value)) {
    const reason = unusable(item, depth + 1);
    if (reason) return reason;
  }
  return undefined;
}

/** A schema's own message is its field code when it is written like one (`password_too_short`). */
function fieldCode(issue: z.core.$ZodIssue): string {
  if (/^[a-z]+(_[a-z]+)*$/.test(issue.message)) return issue.message;
  return issue.code === 'too_big' || issue.code === 'too_small' ? issue.code : 'invalid';
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (data: unknown) => {
    const reason = unusable(data);
    if (reason) return { error: new Problem(400, 'invalid_request', reason) };
    const result = schema.safeParse(data);
    if (result.success) return { value: result.data };
    const issues = result.error.issues.slice(0, MAX_ERRORS);
    const detail = issues.map((issue) => `${issue.path.join('.') || httpPart}: ${issue.message}`).join('; ');
    const errors = issues.map((issue) => ({ path: issue.path.join('.'), code: fieldCode(issue) }));
    return { error: new Problem(400, 'invalid_request', detail, { errors }) };
  };

/** A response passes through its schema, so a field that the schema does not name cannot leak. */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (data: unknown) => {
    compiled ??= schema instanceof z.ZodType ? z.compile(schema) : z.unknown();
    return JSON.stringify(compiled.parse(data));
  };
};

/** A field as people type it: `parse` tidies it, or gives null, and then the field's error is `code`. */
export function typed<Value>(
  maxLength: number,
  code: string,
  parse: (text: string) => Value | null,
): z.ZodPipe<z.ZodString, z.ZodTransform<Awaited<Value>, string>> {
  return z
    .string()
    .max(maxLength)
    .transform((text, context) => {
      const value = parse(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message: code });
      return z.NEVER;
    });
}
