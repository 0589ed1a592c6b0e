import { useServiceMutation } from './base'

export function useShareTextMutation() {
  return useServiceMutation(({ shareText }, text: string) => shareText(text))
}
