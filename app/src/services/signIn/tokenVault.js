import * as Keychain from 'react-native-keychain';

const ENTRY = {service: 'offline-party.tokens'};

export const authHeaders = {};

export async function loadTokens() {
  const entry = await Keychain.getGenericPassword(ENTRY);
  return entry ? JSON.parse(entry.password) : {};
}

export const saveTokens = tokens =>
  Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
    ...ENTRY,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const wipeTokens = () => Keychain.resetGenericPassword(ENTRY);

/** Wiping the keychain leaves nothing that could sign in again. */
export const keepsTokenAfterWipe = false;
