import {launchImageLibrary} from 'react-native-image-picker';
import {sheetsOutOfTheWay} from './sheets';

const MAX_WIDTH_PX = 2048;
// A tall poster must stay wide enough to read.
const MAX_HEIGHT_PX = 8000;

/** Resolves the chosen photos, as FormData takes them; none if the picker is dismissed. */
export async function pickPhotos(limit) {
  await sheetsOutOfTheWay();
  const {assets = [], errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    quality: 0.8,
    maxWidth: MAX_WIDTH_PX,
    maxHeight: MAX_HEIGHT_PX,
    // Otherwise iOS hands over HEIC, which the server cannot read.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw {code: 'picker_failed'};
  return assets.map(({uri, type, fileName, fileSize}) => ({
    uri,
    type,
    name: fileName,
    size: fileSize,
  }));
}
