import type { MenuAction, MenuOptions } from '@/context/dialog-context'
import { compact } from 'es-toolkit/array/compact'
import { View } from 'react-native'
import { useRouteChangeEffect } from '@/hooks/use-route-change'
import { ListRow } from './list-row'
import { Sheet } from './sheet'

export function MenuSheet({ title, actions, onClose }: MenuOptions & { onClose: () => void }) {
  useRouteChangeEffect(onClose)

  function runAction(action: MenuAction) {
    onClose()
    action.onPress()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {compact(actions).map((action, actionIndex) => (
          <ListRow
            key={actionIndex}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  )
}
