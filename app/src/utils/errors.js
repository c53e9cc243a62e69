import i18n from '../locales';

/** Words an API error by its code. `feature` prefers that feature's own wording of a shared code. */
export function errorText(error, feature) {
  if (!error) return undefined;
  const fallback = error.httpStatus >= 500 ? 'errors.server' : 'errors.unknown';
  const keys = [
    feature && `${feature}.errors.${error.code}`,
    `errors.${error.code}`,
    fallback,
  ];
  return i18n.t(keys.filter(Boolean), {replace: error});
}

/** Words a broken field rule, such as `minLength` with a `limit` of 2. */
export function ruleText(rule, limit) {
  const worded =
    limit === undefined && /^(min|max)/.test(rule) ? 'invalid' : rule;
  return i18n.t([`common.rules.${worded}`, 'common.rules.invalid'], {limit});
}

/** The server's complaint about one field, as {[field]: text} for a form; otherwise null. */
export function fieldErrors(error) {
  if (error?.code !== 'invalid_input' || !error.field) return null;
  return {[error.field]: ruleText(error.rule, error.limit)};
}

/** A mistyped link is refused as bad input, which to its reader is the same as missing. */
export const isMissing = error => [400, 404].includes(error?.httpStatus);

/** Whether the server may have done the write although no success came back. */
export const isOutcomeUnknown = ({httpStatus}) =>
  !httpStatus || httpStatus === 408 || httpStatus === 429 || httpStatus >= 500;
