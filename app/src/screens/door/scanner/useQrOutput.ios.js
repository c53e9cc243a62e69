// iOS reads QR codes itself. The barcode-scanner package is not linked there.
import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';

// A new array would make the library build a new output at every render.
const TYPES = ['qr'];

export default function useQrOutput(onCodes) {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      onCodes(objects.filter(isScannedCode).map(code => code.value ?? '')),
  });
}
