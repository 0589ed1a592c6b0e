import type { QrScannerProps } from '@/platform/social-dependencies'
import { StyleSheet } from 'react-native'
import { Camera, useCameraDevice } from 'react-native-vision-camera'
import { useQrOutput } from './use-qr-output'

export function CameraQrScanner(props: QrScannerProps) {
  const device = useCameraDevice('back')
  const output = useQrOutput(props)
  return device && <Camera isActive device={device} outputs={[output]} style={StyleSheet.absoluteFill} onError={props.onError} />
}
