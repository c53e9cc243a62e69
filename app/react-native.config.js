module.exports = {
  dependencies: {
    // Its ML Kit pod breaks simulator builds, and iOS reads QR codes by itself.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
