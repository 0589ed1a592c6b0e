export const feedRoutes = <></>
