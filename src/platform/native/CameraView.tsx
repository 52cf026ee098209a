import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../views';
import { moveToCache } from './temporaryFiles';

export function CameraView({ ref, isActive, isTorchOn, onReady, onUnavailable }: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return moveToCache(filePath, 'jpg');
      },
    }),
    [photoOutput],
  );

  // The `torchMode` prop reports to `onError`, and Android rejects each superseded torch request.
  useEffect(() => {
    if (!isTorchAvailable) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(console.warn);
  }, [isTorchAvailable, isTorchOn]);

  function handleStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setIsTorchAvailable(hasTorch);
    onReady({ hasTorch });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsTorchAvailable(false)}
      onError={() => onUnavailable()}
    />
  );
}
