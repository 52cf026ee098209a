import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CameraViewProps } from '../../src/platform/views';
import { encodeJpeg } from './canvasImageResizer';
import type { MemoryFileStore } from './memoryFileStore';

export function createBrowserCameraView(files: MemoryFileStore, isAvailable: boolean) {
  async function openStream(): Promise<MediaStream> {
    if (!isAvailable) {
      throw new Error('camera=unavailable is set');
    }
    return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
  }

  return function BrowserCameraView({ ref, isActive, onReady, onUnavailable }: CameraViewProps) {
    const videoRef = useRef<HTMLVideoElement>(null);
    const reportUnavailable = useEffectEvent(onUnavailable);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const video = videoRef.current;
        if (!video) {
          throw new Error('capturePhoto needs a mounted video element');
        }
        const bytes = await encodeJpeg(video, {
          width: video.videoWidth,
          height: video.videoHeight,
          quality: 92,
        });
        return files.writeTemporaryFile('jpg', bytes);
      },
    }));

    useEffect(() => {
      const video = videoRef.current;
      if (!isActive || !video) {
        return;
      }
      const streamPromise = openStream();
      streamPromise.then(
        stream => (video.srcObject = stream),
        () => reportUnavailable(),
      );
      return () => {
        streamPromise.then(
          stream => stream.getTracks().forEach(track => track.stop()),
          console.warn,
        );
      };
    }, [isActive]);

    return (
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        playsInline
        onPlaying={() => onReady({ hasTorch: false })}
        style={{ width: '100%', height: '100%', objectFit: 'cover' }}
      />
    );
  };
}
