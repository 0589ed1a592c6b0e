export const chatRoutes = <></>
