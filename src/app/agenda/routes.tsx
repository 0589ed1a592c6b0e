export const agendaRoutes = <></>
