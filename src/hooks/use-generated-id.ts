import { useState } from 'react'
import { useServices } from './use-services'

/** An ID for an item that a form creates. It stays the same while the form is mounted. */
export function useGeneratedId(): string {
  const { generateId } = useServices()
  const [id] = useState(() => generateId())
  return id
}
