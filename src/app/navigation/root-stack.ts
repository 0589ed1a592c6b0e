import type { RootParamList } from '@/config/routes'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

export const RootStack = createNativeStackNavigator<RootParamList>()
