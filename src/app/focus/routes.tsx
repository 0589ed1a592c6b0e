export const focusRoutes = <></>
