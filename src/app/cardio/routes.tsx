export const cardioRoutes = <></>
