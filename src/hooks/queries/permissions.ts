import type { Permission } from '@/platform/permission'
import type { Dependencies } from '@/services/dependencies'
import { rootKeys } from '@/lib/query-keys'
import { runMaintenanceTasks } from '@/services/maintenance'
import { useServiceMutation, useServiceQuery } from './base'

/** The key of any dependency that implements `Permission`. */
export type PermissionName = {
  [Name in keyof Dependencies]: Dependencies[Name] extends Permission ? Name : never
}[keyof Dependencies]

export function usePermissionQuery(name: PermissionName) {
  return useServiceQuery([...rootKeys.permissions, name], context => context[name].getPermissionStatus())
}

export function useRequestPermissionMutation(name: PermissionName) {
  return useServiceMutation(async (context) => {
    const status = await context[name].requestPermission()
    try {
      await runMaintenanceTasks(context)
    }
    finally {
      context.dataChanges.emit('permissions')
    }
    return status
  })
}
