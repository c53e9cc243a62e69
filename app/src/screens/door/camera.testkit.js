// The phone's side of vision-camera and its barcode scanner, so that their real hooks and
// <Camera> run in tests. It follows the libraries' *.nitro.ts specifications.

export const camera = {};

export function resetCamera(changes) {
  Object.assign(camera, {
    permission: 'authorized',
    answerToRequest: 'authorized',
    device: {id: 'back', position: 'back', hasTorch: true},
    isBroken: false,
    running: false,
    outputs: [],
    torchModes: [],
    ...changes,
  });
}

/** One frame with these QRs in it. */
export function showToCamera(...texts) {
  if (!camera.running) throw new Error('The camera is not running.');
  camera.outputs.forEach(output => output.see?.(texts));
}

const subscription = () => ({remove() {}});

function createSession() {
  const started = new Set();
  return {
    async configure([connection]) {
      if (!connection) return [];
      camera.outputs = connection.outputs.map(({output}) => output);
      const controller = {
        device: connection.input,
        configure: async () => {},
        dispose() {},
        addSubjectAreaChangedListener: subscription,
        setTorchMode: async mode => camera.torchModes.push(mode),
      };
      return [controller];
    },
    async start() {
      if (camera.isBroken) throw new Error('The camera is in use.');
      camera.running = true;
      started.forEach(listener => listener());
    },
    async stop() {
      camera.running = false;
    },
    dispose() {},
    addOnStartedListener(listener) {
      started.add(listener);
      return {remove: () => started.delete(listener)};
    },
    addOnStoppedListener: subscription,
    addOnErrorListener: subscription,
  };
}

const HYBRID_OBJECTS = {
  CameraFactory: {
    get cameraPermissionStatus() {
      return camera.permission;
    },
    async requestCameraPermission() {
      camera.permission = camera.answerToRequest;
    },
    createDeviceFactory: async () => ({
      cameraDevices: [],
      getDefaultCamera: () => camera.device,
      addOnCameraDevicesChangedListener: subscription,
    }),
    createCameraSession: async () => createSession(),
    createPreviewOutput: () => ({}),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
    createObjectOutput({enabledObjectTypes}) {
      let report;
      return {
        setOnObjectsScannedCallback: callback => (report = callback),
        see: texts =>
          enabledObjectTypes.includes('qr') &&
          report(texts.map(value => ({type: 'qr', value}))),
      };
    },
  },
  BarcodeScannerFactory: {
    createBarcodeScannerOutput: ({barcodeFormats, onBarcodeScanned}) => ({
      see: texts =>
        barcodeFormats.includes('qr-code') &&
        onBarcodeScanned(texts.map(rawValue => ({rawValue}))),
    }),
  },
};

export const nitroModules = {
  NitroModules: {createHybridObject: name => HYBRID_OBJECTS[name]},
  getHostComponent: name => name,
  callback: f => ({f}),
};
