import type { ErrorRequestHandler, Express } from 'express'
import type { ServerContext } from './context'
import { STATUS_BY_ERROR_CODE } from '@contracts/errors'
import helmet from 'helmet'
import { createAccountRouter, createSignInRouter } from './auth/routes'
import { authenticateToken } from './auth/sessions'
import { createChatRouter } from './chat/routes'
import { reportError, RequestError } from './errors'
import { createFeedRouter } from './feed/routes'
import { createFriendsRouter } from './friends/routes'
import { createRequestLogger } from './logger'
import { createMediaRouter } from './media/routes'
import { createRateLimiter } from './routing'
import { createTripsRouter } from './trips/routes'

const PRIVATE_ADDRESS_RANGES = ['loopback', 'linklocal', 'uniquelocal']

/** Limits the requests with a session per user and the others per address, so that each has a separate quota. */
function mountSessionMiddleware(app: Express, { config, pool }: ServerContext) {
  const limitByAddress = createRateLimiter({ limit: config.REQUESTS_PER_MINUTE, windowMin: 1, key: 'address' })
  const limitFailures: ErrorRequestHandler = (error, request, response, next) =>
    limitByAddress(request, response, (limitError?: unknown) => next(limitError ?? error))

  app.use(async (request, response, next) => {
    response.locals.session = await authenticateToken(pool, request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1])
    next()
  })
  app.use(limitFailures, createRateLimiter({ limit: config.REQUESTS_PER_MINUTE, windowMin: 1, key: 'user' }))
}

export function mountApi(app: Express, context: ServerContext) {
  const { config, logger, pool } = context
  const sendError: ErrorRequestHandler = (thrownError, _request, response, _next) => {
    const error = reportError(thrownError, logger)
    response.status(STATUS_BY_ERROR_CODE[error.code]).json({ error })
  }

  app.set('trust proxy', config.TRUSTED_PROXY_COUNT ?? PRIVATE_ADDRESS_RANGES)
  app.set('etag', false)
  app.use(helmet(), createRequestLogger(logger), (_request, response, next) => {
    // A phone's HTTP cache would keep private content after the app has deleted it.
    response.set('Cache-Control', 'no-store')
    next()
  })
  app.get('/health', async (_request, response) => {
    await pool.query('SELECT 1')
    response.json({ status: 'ok' })
  })
  app.use(createSignInRouter(context))

  mountSessionMiddleware(app, context)
  app.use(
    createAccountRouter(context),
    createFriendsRouter(context),
    createMediaRouter(context),
    createChatRouter(context),
    createFeedRouter(context),
    createTripsRouter(context),
  )

  app.use((request, _response, next) => next(new RequestError('not_found', `No ${request.method} route has this path`)))
  app.use(sendError)
}
