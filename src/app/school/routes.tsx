export const schoolRoutes = <></>
