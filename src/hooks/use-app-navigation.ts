import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { RootParamList, RouteTarget } from '@/config/routes'
import { CommonActions, useNavigation } from '@react-navigation/native'

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>()
}

/** Returns a function that opens `target`, returning to its screen when that is already in the stack. */
export function useOpenTarget() {
  const navigation = useAppNavigation()
  return ({ name, params }: RouteTarget) => navigation.dispatch(CommonActions.navigate(name, params, { pop: true }))
}
