import type { Permission } from '@/platform/permission'
import type { Dependencies } from '@/services/dependencies'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useServices } from '@/hooks/use-services'
import { rootKeys } from '@/lib/query-keys'
import { runMaintenanceTasks } from '@/services/maintenance'

/** The key of any dependency that implements `Permission`. */
export type PermissionName = {
  [Name in keyof Dependencies]: Dependencies[Name] extends Permission ? Name : never
}[keyof Dependencies]

export function usePermissionQuery(name: PermissionName) {
  const context = useServices()
  return useQuery({ queryKey: [...rootKeys.permissions, name], queryFn: () => context[name].getPermissionStatus() })
}

export function useRequestPermissionMutation(name: PermissionName) {
  const context = useServices()
  return useMutation({
    mutationFn: async () => {
      const status = await context[name].requestPermission()
      await runMaintenanceTasks(context)
      return status
    },
    meta: { invalidates: [rootKeys.permissions] },
  })
}
