import {mixed} from 'yup';
import {cleanText, textLength} from '../../../rules/text.js';
import {readWholeNumber} from '../../../rules/typed.js';
import {ruleText} from './errors';

const HOLDS = {
  minLength: (value, limit) => textLength(value) >= limit,
  maxLength: (value, limit) => textLength(value) <= limit,
  minimum: (value, limit) => value >= limit,
  maximum: (value, limit) => value <= limit,
  minItems: (value, limit) => value.length >= limit,
  maxItems: (value, limit) => value.length <= limit,
  enum: (value, allowed) => allowed.includes(value),
  const: (value, only) => value === only,
  pattern: (value, pattern) => new RegExp(pattern, 'u').test(cleanText(value)),
};

const isBlank = typed =>
  typed == null || (typeof typed === 'string' && !cleanText(typed));

function problemOf(typed, rule, {optional, read, unreadable}) {
  if (isBlank(typed))
    return optional ? null : ruleText(rule.enum ? 'enum' : 'required');
  const value = read && typeof typed === 'string' ? read(typed) : typed;
  if (value === null)
    return (
      unreadable ?? ruleText(rule.type === 'integer' ? 'integer' : 'invalid')
    );
  const broken = Object.keys(HOLDS).find(
    name => name in rule && !HOLDS[name](value, rule[name]),
  );
  return broken ? ruleText(broken, rule[broken]) : null;
}

/**
 * A yup field that checks a JSON Schema rule from rules/, as the server will. `read` turns typed
 * text into the value (readWon, readDay) and `unreadable` words its failure; `check` adds a rule
 * of the form's own, returning the words or null.
 */
export default function yupFrom(
  rule,
  {
    optional,
    unreadable,
    check,
    read = rule.type === 'integer' ? readWholeNumber : undefined,
  } = {},
) {
  return mixed()
    .nullable()
    .test((typed, {createError, parent}) => {
      const problem =
        problemOf(typed, rule, {optional, read, unreadable}) ??
        (isBlank(typed) ? null : check?.(typed, parent));
      return problem ? createError({message: () => problem}) : true;
    });
}
