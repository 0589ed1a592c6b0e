export const authRoutes = <></>
