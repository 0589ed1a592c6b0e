import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { RootParamList, RouteTarget } from '@/config/routes'
import { CommonActions, NavigationRouteContext, useNavigation } from '@react-navigation/native'
import { use } from 'react'
import { AREA_LINKS } from '@/config/area-links'
import { useTabAreas } from './use-visible-items'

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>()
}

/** undefined outside a screen, such as in the content of a sheet. */
export function useRouteKey(): string | undefined {
  return use(NavigationRouteContext)?.key
}

/**
 * Returns a function that opens `target`, returning to its screen when that is a tab or is already in the stack.
 * A tab takes no parameters, so a `target` with `params` opens in the stack.
 */
export function useOpenTarget() {
  const navigation = useAppNavigation()
  const tabAreas = useTabAreas()
  return (target: RouteTarget) => {
    const isTab = target.params === undefined && tabAreas.some(area => AREA_LINKS[area].target.name === target.name)
    const { name, params } = isTab ? { name: 'Tabs', params: { screen: target.name } } : target
    navigation.dispatch(CommonActions.navigate(name, params, { pop: true }))
  }
}
