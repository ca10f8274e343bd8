import fc from 'fast-check';
import * as v from 'valibot';

type FieldPath = (string | number)[];

const SAMPLING = { seed: 20_260_511, numRuns: 2 };

export const MARKUP = '<b>&"';
const CONTROL_CHARACTERS = '\u0000\u001B\u202E';
const LONE_SURROGATE = '\uD83D';
const TEMPLATE_SYNTAX = '%{a}$&';
const HOSTILE_FRAGMENTS = [MARKUP, CONTROL_CHARACTERS, LONE_SURROGATE, TEMPLATE_SYNTAX];

const WRONG_TYPES = [undefined, null, true, 0, -1, 1.5, 1e308, '', [], {}, [null], { length: 1 }];
const OVERSIZED_VALUES = [
  '9'.repeat(100_000),
  Array(10_000).fill('a'),
  JSON.parse('['.repeat(100) + ']'.repeat(100)),
  // Normalizing this takes most of a minute, so fields that try make the test time out.
  `a${'\u0301'.repeat(90_000)}${'\u0316'.repeat(90_000)}`,
];
const BAD_VALUES = [
  ...WRONG_TYPES,
  ...OVERSIZED_VALUES,
  HOSTILE_FRAGMENTS.join(''),
  ...fc.sample(fc.string({ unit: 'binary', minLength: 3 }), SAMPLING),
  ...fc.sample(fc.jsonValue(), SAMPLING),
];

// These are ordinary input for a free-text field, so only the other fields get them.
const EDGE_CASE_IDS = [
  'a/b',
  '.',
  '..',
  'a.b',
  '__x__',
  '1:1:__x__',
  'constructor',
  'x'.repeat(400),
];
const EDGE_CASE_DATES = ['0000-01-01', '2027-02-31', '0000-01-01T00:00Z', '9999-12-31T23:59-12:00'];

function listChildSchemas(schema): [string | number, unknown][] {
  if (schema.wrapped) return listChildSchemas(schema.wrapped);
  if (schema.type === 'object') return Object.entries(schema.entries);
  if (schema.type === 'variant') return listChildSchemas(schema.options[0]);
  if (schema.type === 'array') return [[0, schema.item]];
  if (schema.type === 'record') return [[schema.key.options[0], schema.value]];
  return [];
}

const listFieldPaths = (schema): FieldPath[] =>
  listChildSchemas(schema).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);

const getField = (input, path: FieldPath) => path.reduce((parent, key) => parent?.[key], input);

/** A copy of `input` with `value` at `path`. */
function replaceField(input, [key, ...rest]: FieldPath, value: unknown) {
  const copy = typeof key === 'number' ? [...(input ?? [])] : { ...input };
  copy[key] = rest.length > 0 ? replaceField(copy[key], rest, value) : value;
  return copy;
}

/** `validInput` with one field replaced, for every field of `schema` and every bad value. */
export function generateMutations(schema, validInput: object) {
  return listFieldPaths(schema).flatMap((path) => {
    const isFreeText = v.is(schema, replaceField(validInput, path, MARKUP));
    const values = isFreeText ? BAD_VALUES : [...BAD_VALUES, ...EDGE_CASE_IDS, ...EDGE_CASE_DATES];
    return values.map((value) => ({ path, value, input: replaceField(validInput, path, value) }));
  });
}

/** Appends to each free-text field as many hostile fragments as its length limit allows. */
export function appendHostileText(schema, validInput: object): object {
  let input = validInput;
  for (const path of listFieldPaths(schema)) {
    for (const fragment of HOSTILE_FRAGMENTS) {
      const candidate = replaceField(input, path, `${getField(input, path) ?? ''}${fragment}`);
      if (!v.is(schema, candidate)) break;
      input = candidate;
    }
  }
  return input;
}
