export const tripsRoutes = <></>
