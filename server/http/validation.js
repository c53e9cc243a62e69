import Ajv from 'ajv';
import {isDay, isInstant} from '../../rules/koreaTime.js';
import {cleanText} from '../../rules/text.js';
import {invalidInput} from './errors.js';

const MAX_NESTING = 8;

const options = {
  removeAdditional: true,
  useDefaults: true,
  // Stricter than the stock formats, which let through values that PostgreSQL refuses.
  formats: {
    date: isDay,
    'date-time': isInstant,
    uuid: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  },
};
// JSON has types of its own, so only values from the address are coerced.
const jsonAjv = new Ajv(options);
const addressAjv = new Ajv({...options, coerceTypes: 'array'});

const isInfinite = value =>
  Array.isArray(value)
    ? value.some(isInfinite)
    : value === Infinity || value === -Infinity;

function cleanValue(value, field, depth) {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) {
      invalidInput(field, 'characters', 'holds a character that is not text');
    }
    return cleanText(value);
  }
  if (value && typeof value === 'object' && !Buffer.isBuffer(value)) {
    if (depth > MAX_NESTING) {
      invalidInput(field, 'nesting', `is nested deeper than ${MAX_NESTING}`);
    }
    for (const key of Object.keys(value)) {
      value[key] = cleanValue(value[key], key, depth + 1);
    }
  }
  return value;
}

// Ajv reads the text "Infinity" as a number, and then skips its range.
function requireFinite(values) {
  for (const field in values) {
    if (isInfinite(values[field])) {
      invalidInput(field, 'type', 'must be a number');
    }
  }
}

function refuseProblem({instancePath, keyword, params, message}, part) {
  const path = [...instancePath.split('/'), params.missingProperty];
  const field = path.filter(Boolean).join('.') || part;
  const wording = {
    required: 'is required',
    enum: `must be one of: ${params.allowedValues?.join(', ')}`,
  };
  invalidInput(field, keyword, wording[keyword] ?? message, params.limit);
}

/** A function that cleans the text in its input, then returns it or throws the 400. */
export function compileCheck(schema, part = 'body') {
  const matches = (part === 'body' ? jsonAjv : addressAjv).compile(schema);
  return input => {
    const value = cleanValue(input ?? {}, part, 1);
    if (!matches(value)) {
      refuseProblem(matches.errors[0], part);
    }
    if (part !== 'body') {
      requireFinite(value);
    }
    return value;
  };
}

// Forms and clients send a filter that is not set as an empty parameter.
function dropBlanks(query) {
  for (const field in query) {
    if (cleanValue(query[field], field, 1) === '') {
      delete query[field];
    }
  }
  return query;
}

export function validatorCompiler({schema, httpPart}) {
  const check = compileCheck(schema, httpPart);
  return input => {
    try {
      return {
        value: check(httpPart === 'querystring' ? dropBlanks(input) : input),
      };
    } catch (error) {
      return {error};
    }
  };
}
