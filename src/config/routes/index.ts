import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { GymRouteParams } from './gym'

/** React Navigation requires an index-compatible type, which an interface is not. */
type ParamList<Params> = { [RouteName in keyof Params]: Params[RouteName] }

export type TabParamList = Record<'Home' | 'Gym' | 'More', undefined>

interface CoreRouteParams {
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Settings: undefined
}

export type RootParamList = ParamList<
  & CoreRouteParams
  & GymRouteParams
>

export type ScreenProps<RouteName extends keyof RootParamList> = NativeStackScreenProps<RootParamList, RouteName>

/** A serialisable destination, such as the screen that a notification opens. */
export type RouteTarget = {
  [RouteName in keyof RootParamList]: undefined extends RootParamList[RouteName]
    ? { name: RouteName, params?: RootParamList[RouteName] }
    : { name: RouteName, params: RootParamList[RouteName] }
}[keyof RootParamList]
