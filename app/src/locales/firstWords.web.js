// What the sign-in screen says. laterWords.web.js adds the rest, with the screens that use it.
import enAuth from './en/auth';
import enCommon from './en/common';
import koAuth from './ko/auth';
import koCommon from './ko/common';

export const en = {common: enCommon, auth: enAuth};
export const ko = {common: koCommon, auth: koAuth};
