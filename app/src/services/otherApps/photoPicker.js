import {launchImageLibrary} from 'react-native-image-picker';

const LONGEST_SIDE_PX = 2048;

/** Resolves the chosen photos, as FormData takes them; none if the picker is dismissed. */
export async function pickPhotos(limit) {
  const {assets = [], errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    quality: 0.8,
    maxWidth: LONGEST_SIDE_PX,
    maxHeight: LONGEST_SIDE_PX,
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
