import AsyncStorage from '@react-native-async-storage/async-storage';

// For what belongs to the device and survives a logout. A person's data goes in userStore.

export async function readDeviceValue(key) {
  return JSON.parse(await AsyncStorage.getItem(`device:${key}`));
}

/** For a copy that the server will give again, so that a full disk is no error. */
export const keepDeviceCopy = (key, value) =>
  writeDeviceValue(key, value).catch(() => {});

export function writeDeviceValue(key, value) {
  return value === null
    ? AsyncStorage.removeItem(`device:${key}`)
    : AsyncStorage.setItem(`device:${key}`, JSON.stringify(value));
}
