import config from '../../config';
import {createObservable} from '../../utils/observable';
import {readDeviceValue, writeDeviceValue} from '../storage/deviceStore';
import {send} from './http';

/** {demo, googleWebClientId, paymentsEnabled}, or null until the server has answered once. */
export const serverOptions = createObservable(null);

const keep = options =>
  serverOptions.set(
    options && {...options, demo: options.demo && config.demoAllowed},
  );

/** Resolves the error if there is one; the last answer then stands. */
export async function loadServerOptions() {
  try {
    const options = await send({url: '/auth/options'});
    keep(options);
    await writeDeviceValue('serverOptions', options);
  } catch (error) {
    return error;
  }
}

export async function restoreServerOptions() {
  keep(await readDeviceValue('serverOptions'));
  loadServerOptions();
}
