import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {typeOfFile} from './fileTypes';
import {sheetsOutOfTheWay} from './sheets';

const exportFolder = () => new Directory(Paths.cache, 'exports');

/** Exports name guests, so they go at logout. Sooner is unsafe: the receiving app reads late. */
export function forgetExports() {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

/** Offers `bytes` (an ArrayBuffer) as a file in the share sheet. */
export async function exportFile(name, bytes) {
  const file = new File(exportFolder(), name);
  file.create({intermediates: true, overwrite: true});
  file.write(new Uint8Array(bytes));
  await sheetsOutOfTheWay();
  await shareAsync(file.uri, typeOfFile(name));
}
