import type { Request, Response } from 'express'
import type { Logger } from 'pino'
import type { ServerConfig } from './config'
import { pino } from 'pino'
import { pinoHttp } from 'pino-http'

export function createLogger(config: ServerConfig): Logger {
  // The other fields of an error can hold user content, such as the failing row in a PostgreSQL error's `detail`.
  return pino({ level: config.LOG_LEVEL, serializers: { err: ({ code, stack }) => ({ code, stack }) } })
}

/** Logs the route pattern instead of the URL, which can hold a friend code, and no header or body. */
export function createRequestLogger(logger: Logger) {
  function describeRequest(request: Request, response: Response, responseTime: number) {
    return { method: request.method, route: request.route?.path, status: response.statusCode, durationMs: responseTime }
  }

  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (request, response, { responseTime }) => describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) => describeRequest(request, response, responseTime),
  })
}
