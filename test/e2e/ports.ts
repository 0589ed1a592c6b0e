export const APP_PORT = Number(process.env.E2E_PORT ?? 8099)
export const SERVER_PORT = APP_PORT + 100
