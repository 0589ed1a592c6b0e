import type { CameraOutput, ScannedObjectType } from 'react-native-vision-camera'
import type { QrScannerProps } from '@/platform/social-dependencies'
import { isScannedCode, useObjectOutput } from 'react-native-vision-camera'

const OBJECT_TYPES: ScannedObjectType[] = ['qr']

/** The iOS implementation, on the system's detector. Android uses use-qr-output.android.ts. */
export function useQrOutput({ onScan }: QrScannerProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value
      if (text)
        onScan(text)
    },
  })
}
