import type { ExpoConfig } from 'expo/config'

/** Sign-in, the server connection and the devices that friends and chat use. */
export const socialConfig: Partial<ExpoConfig> = {}
