import {typeOfFile} from './fileTypes';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

// A download is the person's own file, so the app keeps no copy.
export function forgetExports() {}

export async function exportFile(name, bytes) {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([bytes], {type: typeOfFile(name).mimeType}),
  );
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
}
