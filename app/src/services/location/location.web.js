import {FIX_OPTIONS, readFailure, readFix} from './locationFix';

export const findRoughPosition = () =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      fix => resolve(readFix(fix)),
      error => resolve(readFailure(error)),
      FIX_OPTIONS,
    ),
  );
