export const notesRoutes = <></>
