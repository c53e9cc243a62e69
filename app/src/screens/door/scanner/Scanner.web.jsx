import jsQR from 'jsqr';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

const LONGEST_SIDE_PX = 900;
const PAUSE_MS = 60;
// Decoding blocks the page, so it stands back while a verdict is fetched and drawn.
const PAUSE_AFTER_CODE_MS = 300;

const PROBLEMS = {NotAllowedError: 'denied', NotFoundError: 'absent'};

function readCodes(video, context) {
  const {videoWidth, videoHeight} = video;
  if (video.readyState < video.HAVE_CURRENT_DATA) return [];
  const scale = Math.min(
    1,
    LONGEST_SIDE_PX / Math.max(videoWidth, videoHeight),
  );
  const width = Math.round(videoWidth * scale);
  const height = Math.round(videoHeight * scale);
  Object.assign(context.canvas, {width, height});
  context.drawImage(video, 0, 0, width, height);
  const {data} = context.getImageData(0, 0, width, height);
  const text = jsQR(data, width, height, {
    // A phone with inverted colours shows its QR white on black.
    inversionAttempts: 'attemptBoth',
  })?.data;
  return text ? [text] : [];
}

// Outside HTTPS and localhost a browser has no `mediaDevices`; `async` makes that a rejection.
const openCamera = async () =>
  navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment'}});

const stop = stream => stream.getTracks().forEach(track => track.stop());

function Lens({torch, onCodes, onState}) {
  const video = useRef(null);
  const [torchTrack, setTorchTrack] = useState(null);
  const report = useEffectEvent(onCodes);

  useEffect(() => {
    const context = document
      .createElement('canvas')
      .getContext('2d', {willReadFrequently: true});
    let closed = false;
    let timer;
    function read() {
      const codes = readCodes(video.current, context);
      timer = setTimeout(read, codes.length ? PAUSE_AFTER_CODE_MS : PAUSE_MS);
      report(codes);
    }
    function begin(stream) {
      if (closed) return;
      const [track] = stream.getVideoTracks();
      const hasTorch = Boolean(track.getCapabilities?.().torch);
      track.onended = () => onState({problem: 'failed'});
      video.current.srcObject = stream;
      setTorchTrack(hasTorch ? track : null);
      onState({hasTorch});
      read();
    }
    const opening = openCamera();
    opening.then(begin, ({name}) =>
      onState({problem: PROBLEMS[name] ?? 'failed'}),
    );
    return () => {
      closed = true;
      clearTimeout(timer);
      opening.then(stop, () => {});
    };
  }, [onState]);

  useEffect(() => {
    torchTrack?.applyConstraints({advanced: [{torch}]}).catch(() => {});
  }, [torchTrack, torch]);

  return (
    <video ref={video} aria-hidden autoPlay muted playsInline style={FILL} />
  );
}

/** The browser's twin of Scanner.jsx. */
export default function Scanner({active, ...lensProps}) {
  return active ? <Lens {...lensProps} /> : null;
}

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
