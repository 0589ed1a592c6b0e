export const studyRoutes = <></>
