// Inputs made from a JSON Schema: valid ones, then the same with one part spoiled.
import fc from 'fast-check';

const nest = depth => (depth ? [nest(depth - 1)] : 1);

// prettier-ignore
const ODD_VALUES = [
  undefined, null, true, 0, -1, 0.5, 2 ** 31, -(2 ** 53), 1e308, 'Infinity', 'NaN',
  '', ' ', '\0', '\ud800', '😀', "';--", '%_\\', '<b>', '__proto__', 'constructor',
  '가'.repeat(3000), '0000-00-00', '0000-01-01', '0001-01-01', '2027-02-30', '9999-12-31',
  '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-03-05T24:00:60Z',
  [], [null], [1, 1], {}, {length: 1}, {toString: 1}, nest(40),
];
const cursorOf = value =>
  Buffer.from(JSON.stringify(value) ?? '').toString('base64url');

function textFor({format, minLength = 0, maxLength = 40}, name, known) {
  if (format === 'uuid') {
    return fc.oneof(
      {weight: 8, arbitrary: fc.constant(known.idFor(name))},
      fc.constantFrom(...known.ids),
      fc.uuid(),
    );
  }
  const instants = fc.date({
    min: new Date('2027-02-01'),
    max: new Date('2027-05-01'),
    noInvalidDate: true,
  });
  if (format) {
    return instants.map(date =>
      date.toISOString().slice(0, format === 'date' ? 10 : 24),
    );
  }
  if (name === 'cursor') {
    const part = fc.constantFrom(
      ...ODD_VALUES.slice(0, 20),
      '2027-03-05T10:00:00.000Z',
      ...known.ids,
    );
    return fc.array(part, {maxLength: 3}).map(cursorOf);
  }
  return fc.string({
    unit: 'binary',
    minLength,
    maxLength: Math.min(maxLength, minLength + 20),
  });
}

/** `known.values` hold, by field name, what no schema can give, such as a real ticket's code. */
function validFor(schema, known, name) {
  const values = schema.enum ?? known.values[name];
  const {type, minimum: min = -10, maximum: max = 1e6} = schema;
  if (values) {
    return fc.constantFrom(...values);
  }
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map(part => validFor(part, known, name)));
  }
  const edges = arbitrary => fc.oneof(arbitrary, fc.constantFrom(min, max));
  return {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    integer: () => edges(fc.integer({min, max})),
    number: () => edges(fc.double({min, max, noNaN: true})),
    string: () => textFor(schema, name, known),
    array: () =>
      fc.array(validFor(schema.items, known, name.replace(/s$/, '')), {
        minLength: schema.minItems ?? 0,
        maxLength: 3,
      }),
    object: () => objectFor(schema, known),
  }[[type].flat()[0]]();
}

// Few optional fields at a time, or nearly every input would break some rule between them.
function objectFor({properties = {}, required: demanded = []}, known) {
  const required = Object.keys(properties).filter(
    name => demanded.includes(name) || known.alwaysSent.includes(name),
  );
  const optional = Object.keys(properties).filter(
    name => !required.includes(name),
  );
  return fc
    .subarray(optional, {maxLength: Math.min(optional.length, 2)})
    .chain(extra =>
      fc.record(
        Object.fromEntries(
          [...required, ...extra].map(name => [
            name,
            validFor(properties[name], known, name),
          ]),
        ),
        {noNullPrototype: true},
      ),
    );
}

function pathsIn({properties = {}, items}, path = []) {
  const parts = items ? [[0, items]] : Object.entries(properties);
  return [
    path,
    ...parts.flatMap(([name, part]) => pathsIn(part, [...path, name])),
  ];
}

function replaced(value, [name, ...rest], odd) {
  if (name === undefined) {
    return odd;
  }
  return Object.assign(name === 0 ? [] : {}, value, {
    [name]: replaced(value?.[name], rest, odd),
  });
}

/** `count` inputs for each part of the schema, spoiled there, and then some that are valid. */
export function inputsFor(schema, known, {seed, count}) {
  const valid = validFor(schema, known);
  const spoiledAt = path =>
    fc
      .tuple(valid, fc.constantFrom(...ODD_VALUES))
      .map(([value, odd]) => replaced(value, path, odd));
  return [
    ...pathsIn(schema).flatMap((path, at) =>
      fc.sample(spoiledAt(path), {
        seed: seed + at,
        numRuns: count,
        unbiased: true,
      }),
    ),
    ...fc.sample(valid, {seed, numRuns: 4 * count, unbiased: true}),
  ];
}
