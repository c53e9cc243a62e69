import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  openUserStore,
  readValue,
  updateValue,
  wipeUserStore,
  writeValue,
} from './userStore';

const ROW = 'user:me:words';
const add = word => updateValue('words', (words = []) => [...words, word]);
const onDisk = async () => JSON.parse(await AsyncStorage.getItem(ROW));

beforeEach(() => openUserStore('me'));

test('a change builds on what another tab has saved', async () => {
  await add('first');
  await AsyncStorage.setItem(ROW, '["first","theirs"]');
  const saving = [add('a'), add('b')];
  expect(readValue('words')).toEqual(['first', 'a', 'b']);
  await Promise.all(saving);
  expect(await onDisk()).toEqual(['first', 'theirs', 'a', 'b']);
  expect(readValue('words')).toEqual(await onDisk());
});

test('a change that could not be saved is saved with the next', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  await expect(add('a')).rejects.toThrow('full');
  await add('b');
  expect(await onDisk()).toEqual(['a', 'b']);
});

test('a change under way outlives neither a replacement nor a logout', async () => {
  await Promise.all([add('a'), writeValue('words', ['new']), add('b')]);
  expect(await onDisk()).toEqual(['new', 'b']);
  await Promise.all([add('c'), wipeUserStore()]);
  expect([readValue('words'), await onDisk()]).toEqual([undefined, null]);
});
