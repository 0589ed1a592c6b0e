export const habitsRoutes = <></>
