import type { CameraOutput } from 'react-native-vision-camera'
import type { TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner'
import type { QrScannerProps } from '@/platform/social-dependencies'
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner'

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code']

/** The barcode scanner package is linked only on Android; see `expo.autolinking` in package.json. */
export function useQrOutput({ onScan, onError }: QrScannerProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue)
        onScan(barcode.rawValue)
    },
    onError,
  })
}
