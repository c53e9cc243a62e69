import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import useQrOutput from './useQrOutput';

function Lens({device, torch, onCodes, onState}) {
  const output = useQrOutput(onCodes);
  const [running, setRunning] = useState(false);
  const [failed, setFailed] = useState(false);
  const {hasTorch} = device;
  const problem = failed && !running ? 'failed' : undefined;
  useEffect(() => {
    onState({problem, hasTorch: hasTorch && running});
  }, [onState, problem, hasTorch, running]);

  // Setting the torch, even to off, is an error on a camera that has none or has not started.
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      isActive
      device={device}
      outputs={[output]}
      torchMode={hasTorch && running ? torchMode : undefined}
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={() => setFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * Runs the back camera while mounted and `active`. `onCodes` gets the texts of the QRs in each
 * frame; `onState` gets {hasTorch, problem}, where a problem is 'denied', 'absent' or 'failed'.
 */
export default function Scanner({active, onState, ...lensProps}) {
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  const device = useCameraDevice('back');
  const [asked, setAsked] = useState(!canRequestPermission);
  useEffect(() => {
    if (!asked) requestPermission().finally(() => setAsked(true));
  }, [asked, requestPermission]);

  const lack = hasPermission ? !device && 'absent' : asked && 'denied';
  useEffect(() => {
    if (lack) onState({problem: lack});
  }, [lack, onState]);

  if (!active || !hasPermission || !device) return null;
  return <Lens device={device} onState={onState} {...lensProps} />;
}
