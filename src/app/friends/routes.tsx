export const friendsRoutes = <></>
