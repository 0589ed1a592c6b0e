export const albumsRoutes = <></>
