// A business's details. Each reader gives the form that guests are shown, or null.
import {text} from './fields.js';
import {foldText} from './text.js';

export const businessDescription = text(0, 1000);
export const businessPhone = text(1, 40);

const bare = typed => foldText(typed).replace(/[\s\p{Pd}−./()]/gu, '');

const CHECK_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** A 사업자등록번호. */
export function readRegistrationNumber(typed) {
  const parts = /^(\d{3})(\d\d)(\d{5})$/.exec(bare(typed));
  return parts && parts.slice(1).join('-');
}

/** The last digit of a registration number checks the other nine. */
export function hasRightCheckDigit(registrationNumber) {
  const digits = [...bare(registrationNumber)].map(Number);
  const sum = CHECK_WEIGHTS.reduce(
    (total, weight, place) => total + weight * digits[place],
    Math.floor(digits[8] / 2) + digits[9],
  );
  return sum % 10 === 0;
}

/** A Korean landline, mobile, internet or nationwide (1588-0000) number, with or without +82. */
export function readPhone(typed) {
  const digits = bare(typed)
    .replace(/^\+?82(?=1[5-9]\d{6}$)/, '')
    .replace(/^\+?820?/, '0');
  const parts =
    /^(02|050\d|0[13-8]\d)(\d{3,4})(\d{4})$/.exec(digits) ??
    /^(1[5-9]\d\d)(\d{4})$/.exec(digits);
  return parts && parts.slice(1).join('-');
}

export function readEmail(typed) {
  const address = foldText(typed);
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(address) ? address : null;
}
