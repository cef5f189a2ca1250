import type { Call } from './api-operations.ts';

/** No field takes these. */
const NEVER_VALID = {
  'a NUL byte': 'a\0b',
  'half a character': 'a\ud800b',
  'very long text': 'x'.repeat(30_000),
  'deep nesting': JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`),
};

/** A field may take these or refuse them. */
const ODD_TEXT = {
  nothing: '',
  'a space': ' ',
  quotes: `'"\\%_{$1}<b>\r\n`,
  'other scripts': '𝔎ari \u202e李 🛫',
  'a built-in name': 'constructor',
  'a long number': '999999999999999',
};
const ODD_DATES = { 'year 0000': '0000-01-01', 'year 9999': '9999-12-31', 'no such day': '2027-02-30' };
const ODD_NUMBERS = { 'a negative': -1, 'a fraction': 1.5, 'over 32 bits': 2 ** 31, 'over 53 bits': 1e300 };
const ODD_SHAPES = { 'no value': undefined, null: null, 'an object': {} };

function oddValues(value: unknown): Record<string, unknown> {
  if (typeof value === 'number') return { ...ODD_NUMBERS, ...ODD_SHAPES };
  if (Array.isArray(value)) return { 'an empty list': [], 'a repeat': [...value, ...value], ...ODD_SHAPES };
  if (typeof value !== 'string') return ODD_SHAPES;
  return { ...ODD_TEXT, ...(/^\d{4}-\d\d-\d\d$/.test(value) && ODD_DATES), ...ODD_SHAPES };
}

export interface BadCall {
  what: string;
  call: Call;
  mustBeRefused: boolean;
}

function* spoil(value: unknown, at: string, put: (value: unknown) => Call): Generator<BadCall> {
  if (!/^(\.path|\.query)?$/.test(at)) {
    for (const [what, bad] of Object.entries({ ...NEVER_VALID, ...oddValues(value) })) {
      // In an address or a form, half a character arrives as other text, which a free-text field may take.
      const mustBeRefused = what in NEVER_VALID && (at.startsWith('.body') || /NUL|long/.test(what));
      yield { what: `${what} in ${at}`, call: put(bad), mustBeRefused };
    }
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, inner] of Object.entries(value)) {
    const replace = (other: unknown) =>
      Array.isArray(value) ? value.with(Number(key), other) : { ...value, [key]: other };
    yield* spoil(inner, `${at}.${key}`, (other) => put(replace(other)));
  }
}

/** A good call with one thing wrong, for each of its fields and each way to be wrong. The rest stays good, to get past the first check. */
export function badCalls(good: Call): BadCall[] {
  return [...spoil(good, '', (call) => call as Call)];
}
