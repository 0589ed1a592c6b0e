import type { Acknowledgement, Message, OutgoingMessage } from './chat'

export const RESOURCE_NAMES = ['profile', 'friends', 'chat', 'feed', 'trips'] as const
export type ResourceName = typeof RESOURCE_NAMES[number]

export interface ClientEvents {
  'message:send': (message: OutgoingMessage, acknowledge: (acknowledgement: Acknowledgement) => void) => void
}

export interface ServerEvents {
  'message:new': (message: Message) => void
  /** Asks the client to fetch the resources again. */
  'resources:changed': (resourceNames: ResourceName[]) => void
}
