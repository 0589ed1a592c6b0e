export const journalRoutes = <></>
