import type { Endpoint } from '@contracts/endpoint'
import type { RequestHandler, Response, Router } from 'express'
import type { z } from 'zod'
import type { Session } from './auth/sessions'
import { json } from 'express'
import { rateLimit } from 'express-rate-limit'
import { RequestError } from './errors'

export const MS_PER_MINUTE = 60_000

const parseJsonBody = json({ limit: '512kb' })

/** Valid on the routes that are mounted after the session middleware. */
export function getSession(response: Response): Session {
  return response.locals.session
}

/** Validates the request against `endpoint`, and sends the result of `handleRequest` as JSON. */
export function addRoute<Input extends z.ZodObject, Output extends z.ZodType>(
  router: Router,
  endpoint: Endpoint<Input, Output>,
  handleRequest: (input: z.output<Input>, session: Session) => Promise<z.output<Output>>,
  middleware: RequestHandler[] = [],
) {
  router[endpoint.method](endpoint.path, ...middleware, parseJsonBody, async (request, response) => {
    const input = endpoint.input.parse({ ...(endpoint.method === 'get' ? request.query : request.body), ...request.params })
    const output = await handleRequest(input, getSession(response))
    if (output === undefined)
      response.status(204).end()
    else
      response.json(output)
  })
}

export function createRateLimiter(options: { limit: number, windowMin: number, key: 'address' | 'user' }) {
  const { limit, windowMin, key } = options
  return rateLimit({
    limit,
    windowMs: windowMin * MS_PER_MINUTE,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: key === 'user' ? (_request, response) => getSession(response).userId : undefined,
    handler: (_request, _response, next) =>
      next(new RequestError('rate_limited', `At most ${limit} requests per ${key} are allowed in ${windowMin} min`)),
  })
}
