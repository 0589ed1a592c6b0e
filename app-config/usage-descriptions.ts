/** The text of the iOS permission prompts. The watch's is in targets/watch. */
const en = {
  NSBluetoothAlwaysUsageDescription: 'Daykeel uses Bluetooth to find friends next to you while the Nearby screen is open.',
  NSCalendarsFullAccessUsageDescription: 'Daykeel shows the calendars you choose in your agenda. It never changes them.',
  NSCalendarsUsageDescription: 'Daykeel shows the calendars you choose in your agenda. It never changes them.',
  NSCameraUsageDescription: 'Daykeel uses the camera for the photos you add and to scan a friend’s QR code.',
  NSFaceIDUsageDescription: 'Daykeel uses Face ID to unlock your journal.',
  NSHealthShareUsageDescription: 'Daykeel shows your heart rate and active calories for your workouts.',
  NSHealthUpdateUsageDescription: 'Daykeel saves the workouts that you finish.',
  NSMicrophoneUsageDescription: 'Daykeel uses the microphone to record the voice notes you send to friends.',
  NSPhotoLibraryUsageDescription: 'Daykeel adds the photos you choose to your workouts, journal, notes and albums.',
}

const es: typeof en = {
  NSBluetoothAlwaysUsageDescription: 'Daykeel usa Bluetooth para encontrar amigos a tu lado mientras buscas gente cerca.',
  NSCalendarsFullAccessUsageDescription: 'Daykeel muestra en tu agenda los calendarios que elijas. Nunca los modifica.',
  NSCalendarsUsageDescription: 'Daykeel muestra en tu agenda los calendarios que elijas. Nunca los modifica.',
  NSCameraUsageDescription: 'Daykeel usa la cámara para las fotos que añades y para escanear el QR de un amigo.',
  NSFaceIDUsageDescription: 'Daykeel usa Face ID para desbloquear tu diario.',
  NSHealthShareUsageDescription: 'Daykeel muestra tu frecuencia cardiaca y tus calorías activas en tus entrenos.',
  NSHealthUpdateUsageDescription: 'Daykeel guarda los entrenos que terminas.',
  NSMicrophoneUsageDescription: 'Daykeel usa el micrófono para grabar las notas de voz que envías a tus amigos.',
  NSPhotoLibraryUsageDescription: 'Daykeel añade las fotos que eliges a tus entrenos, tu diario, tus notas y tus álbumes.',
}

export const USAGE_DESCRIPTIONS = { en, es }
