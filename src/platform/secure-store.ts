/** The iOS keychain, whose items survive a reinstall, or Android's keystore-encrypted storage. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}
