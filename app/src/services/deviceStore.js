import AsyncStorage from '@react-native-async-storage/async-storage';

// For what belongs to the device and survives a logout. A person's data goes in userStore.

export async function readDeviceValue(key) {
  return JSON.parse(await AsyncStorage.getItem(`device:${key}`));
}

export function writeDeviceValue(key, value) {
  return value === null
    ? AsyncStorage.removeItem(`device:${key}`)
    : AsyncStorage.setItem(`device:${key}`, JSON.stringify(value));
}
