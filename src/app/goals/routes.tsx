export const goalsRoutes = <></>
