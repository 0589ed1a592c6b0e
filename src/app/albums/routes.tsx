import { RootStack } from '@/app/navigation/root-stack'
import { AlbumScreen } from './album-screen'
import { AlbumsScreen } from './albums-screen'

export const albumsRoutes = (
  <>
    <RootStack.Screen name="Albums" getComponent={() => AlbumsScreen} />
    <RootStack.Screen name="Album" getComponent={() => AlbumScreen} />
  </>
)
