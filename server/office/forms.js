// A form is `{name: field}`. A field's `read` gives the clean value, or null for text that
// breaks its `rule`. The same table draws the controls.
import {isDeepStrictEqual} from 'node:util';
import {cleanText, foldText, textLength} from '../../rules/text.js';
import {refuse} from '../http/errors.js';

export const line = maxLength => ({
  maxLength,
  read: text => text.replace(/\s+/g, ' '),
});

export const verbatim = maxLength => ({maxLength, read: text => text});

export const paragraphs = maxLength => ({...verbatim(maxLength), isLong: true});

export const choice = options => ({
  options,
  rule: 'choice',
  read: text => (options.includes(text) ? text : null),
});

export const typedAs = (rule, read) => ({rule, read, maxLength: 200});

export const optional = field => ({...field, isOptional: true});

/** `problems` is `{fieldName: {rule, limit?}}`. */
export const refuseFields = problems =>
  refuse(400, 'form_refused', 'Some fields need a change.', {problems});

function readField({read, rule, maxLength, isOptional}, typed = '') {
  const text = cleanText(typed).replace(/\r\n?/g, '\n');
  if (text === '') {
    return isOptional ? {value: null} : {problem: {rule: 'required'}};
  }
  if (text.includes('\0')) {
    return {problem: {rule: 'characters'}};
  }
  if (textLength(text) > maxLength) {
    return {problem: {rule: 'too_long', limit: maxLength}};
  }
  const value = read(text);
  return value === null ? {problem: {rule}} : {value};
}

/** The clean values, or a refusal that names every field at fault. */
export function readForm(form, typed) {
  const values = {};
  const problems = {};
  for (const [name, field] of Object.entries(form)) {
    const {value, problem} = readField(field, typed[name]);
    values[name] = value;
    if (problem) {
      problems[name] = problem;
    }
  }
  return Object.keys(problems).length > 0 ? refuseFields(problems) : values;
}

/** The id in some text, such as a pasted address, or null. */
export const findId = text =>
  /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/.exec(foldText(text))?.[0] ?? null;

/** The names of the values that differ from a row's, for the audit log. */
export const changedFields = (row, values) =>
  Object.keys(values).filter(
    name =>
      values[name] !== undefined && !isDeepStrictEqual(values[name], row[name]),
  );
