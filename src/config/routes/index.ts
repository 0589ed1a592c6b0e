import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { AgendaRouteParams } from './agenda'
import type { AlbumsRouteParams } from './albums'
import type { AuthRouteParams } from './auth'
import type { CardioRouteParams } from './cardio'
import type { ChatRouteParams } from './chat'
import type { FeedRouteParams } from './feed'
import type { FocusRouteParams } from './focus'
import type { FriendsRouteParams } from './friends'
import type { GoalsRouteParams } from './goals'
import type { GymRouteParams } from './gym'
import type { HabitsRouteParams } from './habits'
import type { JournalRouteParams } from './journal'
import type { NotesRouteParams } from './notes'
import type { SchoolRouteParams } from './school'
import type { SettingsRouteParams } from './settings'
import type { ShoppingRouteParams } from './shopping'
import type { StudyRouteParams } from './study'
import type { TasksRouteParams } from './tasks'
import type { TripsRouteParams } from './trips'

/** React Navigation requires an index-compatible type, which an interface is not. */
type ParamList<Params> = { [RouteName in keyof Params]: Params[RouteName] }

/** The first screen of an area. It is a tab when the user chose it as one, and is always in the root stack too. */
type AreaRouteName
  = | 'Gym' | 'Focus' | 'Habits' | 'Study' | 'School' | 'Agenda' | 'Tasks'
    | 'Goals' | 'Journal' | 'Shopping' | 'Trips' | 'Notes' | 'Albums'

export type TabParamList = Record<'Home' | 'More' | AreaRouteName, undefined>

interface CoreRouteParams {
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  DashboardEditor: { listName: 'tabAreas' } | undefined
  Review: undefined
  Search: undefined
  SearchResults: { kind: string, searchText: string }
}

export type RootParamList = ParamList<
  & CoreRouteParams
  & SettingsRouteParams
  & GymRouteParams
  & CardioRouteParams
  & FocusRouteParams
  & HabitsRouteParams
  & GoalsRouteParams
  & JournalRouteParams
  & StudyRouteParams
  & SchoolRouteParams
  & AgendaRouteParams
  & TasksRouteParams
  & ShoppingRouteParams
  & TripsRouteParams
  & NotesRouteParams
  & AlbumsRouteParams
  & AuthRouteParams
  & FriendsRouteParams
  & ChatRouteParams
  & FeedRouteParams
>

export type ScreenProps<RouteName extends keyof RootParamList> = NativeStackScreenProps<RootParamList, RouteName>

/** A serialisable destination, such as the screen that a notification opens. */
export type RouteTarget = {
  [RouteName in keyof RootParamList]: undefined extends RootParamList[RouteName]
    ? { name: RouteName, params?: RootParamList[RouteName] }
    : { name: RouteName, params: RootParamList[RouteName] }
}[keyof RootParamList]
