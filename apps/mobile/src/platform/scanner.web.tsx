import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { ScannerProps } from './scanner';

const PAUSE_BETWEEN_FRAMES_MS = 120;

async function scan(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onBarcode: (text: string) => void,
): Promise<void> {
  const { prepareZXingModule, readBarcodes } = await import('zxing-wasm/reader');
  // Left alone, the library fetches its engine from a public CDN.
  prepareZXingModule({ overrides: { locateFile: (file: string) => `/scanner/${file}` } });
  const camera = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  try {
    video.srcObject = camera;
    await video.play();
    const frame = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
    while (frame && !signal.aborted) {
      const { videoWidth: width, videoHeight: height } = video;
      Object.assign(frame.canvas, { width, height });
      frame.drawImage(video, 0, 0);
      const [barcode] = await readBarcodes(frame.getImageData(0, 0, width, height), {
        formats: ['QRCode', 'Aztec', 'PDF417', 'DataMatrix'],
        maxNumberOfSymbols: 1,
      });
      if (barcode && !signal.aborted) onBarcode(barcode.text);
      await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_FRAMES_MS));
    }
  } finally {
    for (const track of camera.getTracks()) track.stop();
  }
}

export function Scanner({ onBarcode, onUnavailable }: ScannerProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onBarcode);
  const failed = useEffectEvent(onUnavailable);
  useEffect(() => {
    const scanning = new AbortController();
    if (video.current) scan(video.current, scanning.signal, (text) => found(text)).catch(() => failed());
    return () => scanning.abort();
  }, []);
  return (
    <video
      ref={video}
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
