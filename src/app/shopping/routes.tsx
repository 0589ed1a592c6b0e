export const shoppingRoutes = <></>
