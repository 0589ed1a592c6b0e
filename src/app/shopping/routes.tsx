import { RootStack } from '@/app/navigation/root-stack'
import { AislesScreen } from './aisles-screen'
import { PastItemsScreen } from './past-items-screen'
import { ShoppingScreen } from './shopping-screen'

export const shoppingRoutes = (
  <>
    <RootStack.Screen name="Shopping" getComponent={() => ShoppingScreen} />
    <RootStack.Screen name="Aisles" getComponent={() => AislesScreen} />
    <RootStack.Screen name="PastItems" getComponent={() => PastItemsScreen} />
  </>
)
