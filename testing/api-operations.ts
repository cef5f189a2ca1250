import type { Client, Reply } from './http.ts';

export interface Schema {
  $ref?: string;
  type?: string | string[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  enum?: unknown[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  format?: string;
  pattern?: string;
  minimum?: number;
  maxLength?: number;
  maxItems?: number;
}

/** One route of the OpenAPI document, with all that it takes as one schema of `path`, `query` and `body`. */
export interface Operation {
  /** As in `GET /v1/trips/{id}`. */
  name: string;
  guests: boolean;
  form: boolean;
  input: Schema;
}

export interface Call {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

interface Described {
  security?: unknown[];
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export async function readOperations(guest: Client): Promise<Operation[]> {
  const { body: raw, bytes } = await guest.get('/v1/openapi.json');
  const inlined = (_key: string, value: Schema | null): unknown =>
    value?.$ref
      ? JSON.parse(JSON.stringify(raw.components.schemas[value.$ref.split('/').at(-1)!]), inlined)
      : value;
  const paths: Record<string, Record<string, Described>> = JSON.parse(`${bytes}`, inlined).paths;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security, parameters = [], requestBody }]) => {
      const part = (place: string): Schema => {
        const own = parameters.filter((parameter) => parameter.in === place);
        const properties = Object.fromEntries(own.map(({ name, schema }) => [name, schema]));
        return {
          type: 'object',
          properties,
          required: own.filter(({ required }) => required).map(({ name }) => name),
        };
      };
      const [type = '', content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
      const properties = {
        path: part('path'),
        query: part('query'),
        ...(content && { body: content.schema }),
      };
      return {
        name: `${method.toUpperCase()} ${path}`,
        guests: !security?.length,
        form: type.includes('form'),
        input: { type: 'object', properties, required: Object.keys(properties) },
      };
    }),
  );
}

const choicesOf = (schema: Schema): Schema[] | undefined => schema.anyOf ?? schema.oneOf;
const isA = (type: string, schema: Schema): boolean => [schema.type].flat().includes(type);

/** The strings and lists in a schema that state no upper limit. */
export function unlimited(schema: Schema, at: string): string[] {
  const { enum: options, format = '', maxLength, pattern, maxItems, items, properties = {} } = schema;
  const boundedPattern = pattern && !/[*+]|,\}/.test(pattern.replace(/\\.|\[.*?\]/g, ''));
  const bounded = options || maxLength || boundedPattern || ['uuid', 'date', 'date-time'].includes(format);
  return [
    ...((isA('string', schema) && !bounded) || (isA('array', schema) && !maxItems) ? [at] : []),
    ...(choicesOf(schema) ?? []).flatMap((choice) => unlimited(choice, at)),
    ...(items ? unlimited(items, `${at}[]`) : []),
    ...Object.entries(properties).flatMap(([name, property]) => unlimited(property, `${at}.${name}`)),
  ];
}

/** Gives a real value for a field, or undefined to leave it to the schema. */
export type Lookup = (field: string) => unknown;

/** Well-formed values of a schema: one, and one more for each further choice that it offers. */
function examples(schema: Schema, field: string, lookup: Lookup): unknown[] {
  const choices = choicesOf(schema)?.filter((choice) => choice.type !== 'null');
  if (choices) return choices.flatMap((choice) => examples(choice, field, lookup));
  if (schema.enum) return [schema.enum[0]];
  const known = lookup(field);
  if (known !== undefined) return [known];
  if (schema.items) return examples(schema.items, `${field}[]`, lookup).map((item) => [item]);
  if (isA('boolean', schema)) return [true];
  if (isA('integer', schema) || isA('number', schema)) return [Math.max(schema.minimum ?? 1, 1)];
  if (!schema.properties) return [];

  const fields = Object.entries(schema.properties).flatMap(([name, property]) => {
    const values = examples(property, `${field}.${name}`, lookup);
    if (values.length === 0 && schema.required?.includes(name))
      throw new Error(`no example of ${field}.${name}`);
    return values.length > 0 ? [{ name, values }] : [];
  });
  const first = Object.fromEntries(fields.map(({ name, values }) => [name, values[0]]));
  return [
    first,
    ...fields.flatMap(({ name, values }) => values.slice(1).map((value) => ({ ...first, [name]: value }))),
  ];
}

/** Fails for a route that needs a value which `lookup` does not know, so that no route goes untested unnoticed. */
export function exampleCalls({ name, input }: Operation, lookup: Lookup): Call[] {
  try {
    return examples(input, '', lookup) as Call[];
  } catch (error) {
    throw new Error(`Teach the API walk about ${name}: it has ${(error as Error).message}.`, {
      cause: error,
    });
  }
}

const asText = (value: unknown): string => (typeof value === 'string' ? value : JSON.stringify(value));

/** Half a character has no UTF-8 spelling, so it is sent as the bytes that a careless client would make of it. */
const escaped = (value: unknown): string =>
  asText(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');

const asForm = (fields: unknown): string =>
  Object.entries(Object(fields))
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${escaped(value)}`))
    .join('&');

export function perform(
  client: Client,
  { name, form }: Operation,
  { path, query, body }: Call,
): Promise<Reply> {
  const [method = '', template = ''] = name.split(' ');
  const url = `${template.replace(/\{(\w+)\}/g, (_, key: string) => escaped(path[key] ?? ''))}?${asForm(query)}`;
  if (body === undefined) return client.send(method, url);
  const type = form ? 'application/x-www-form-urlencoded' : 'application/json';
  return client.send(method, url, form ? asForm(body) : JSON.stringify(body), { 'content-type': type });
}
