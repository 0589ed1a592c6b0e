import type { Endpoint } from '@contracts/endpoint'
import type { MediaKind } from '@contracts/media'
import type { AxiosRequestConfig } from 'axios'
import type { z } from 'zod'
import type { Connectivity } from '@/platform/connectivity'
import type { ServerSettings } from '@/platform/social-dependencies'
import { errorResponseSchema, STATUS_BY_ERROR_CODE } from '@contracts/errors'
import { MEDIA_TYPES, mediaReferenceSchema } from '@contracts/media'
import axios, { isAxiosError } from 'axios'
import { random } from 'es-toolkit/math/random'
import { findKey } from 'es-toolkit/object/findKey'
import { omitBy } from 'es-toolkit/object/omitBy'
import { delay } from 'es-toolkit/promise/delay'
import { MS_PER_SECOND } from '@/domain/date'
import { ApiError, isApiError } from './api-error'

export interface ApiClient {
  callEndpoint: <Input extends z.ZodObject, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
  ) => Promise<z.output<Output>>
  /** Resolves with the reference of the stored file. */
  uploadMedia: (kind: MediaKind, bytes: Uint8Array) => Promise<string>
  downloadMedia: (kind: MediaKind, ref: string) => Promise<Uint8Array>
}

export interface Network {
  server: ServerSettings
  connectivity: Pick<Connectivity, 'isConnected'>
}

interface SessionOptions {
  token: string
  /** Cancels the requests in progress. */
  signal?: AbortSignal
  onUnauthorized?: () => Promise<void>
}

const MEDIA_TIMEOUT_FACTOR = 6

function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined
  if (!response)
    return new ApiError({ code: 'no_connection', message: String(error) })
  // The body of a failed download, or of a proxy's response, is not parsed.
  const code = findKey(STATUS_BY_ERROR_CODE, status => status === response.status) ?? 'unavailable'
  const details = errorResponseSchema.safeParse(response.data).data?.error ?? { code, message: String(error) }
  return new ApiError({ ...details, retryAfterMs: Number(response.headers['retry-after']) * MS_PER_SECOND || undefined })
}

/** A request that fails rejects with an `ApiError`. */
export function createApiClient({ server, connectivity }: Network, session?: SessionOptions): ApiClient {
  const mediaTimeoutMs = server.timeoutMs * MEDIA_TIMEOUT_FACTOR
  const httpClient = axios.create({
    baseURL: server.url,
    timeout: server.timeoutMs,
    signal: session?.signal,
    headers: session && { Authorization: `Bearer ${session.token}` },
  })

  async function sendRequest(config: AxiosRequestConfig) {
    if (!connectivity.isConnected())
      throw new ApiError({ code: 'no_connection', message: 'The device is offline' })
    try {
      const { status, data } = await httpClient.request(config)
      return status === 204 ? undefined : data
    }
    catch (error) {
      const apiError = toApiError(error)
      if (apiError.code === 'unauthorized')
        await session?.onUnauthorized?.()
      throw apiError
    }
  }

  /** The server caps concurrent transfers, so a refused one is repeated after Retry-After, for up to `remainingWaitMs`. */
  async function transferMedia(config: AxiosRequestConfig, remainingWaitMs = mediaTimeoutMs): ReturnType<typeof sendRequest> {
    try {
      return await sendRequest({ ...config, timeout: mediaTimeoutMs })
    }
    catch (error) {
      const retryAfterMs = isApiError(error, 'rate_limited') ? error.details.retryAfterMs : undefined
      if (retryAfterMs === undefined || retryAfterMs > remainingWaitMs)
        throw error
      // Jitter, so that the refused transfers do not return together.
      const delayMs = random(retryAfterMs, 2 * retryAfterMs)
      await delay(delayMs)
      return transferMedia(config, remainingWaitMs - delayMs)
    }
  }

  return {
    async callEndpoint({ method, path, output }, input) {
      const url = path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(String(input[name])))
      const fields = omitBy(input, (_value, name) => path.split('/').includes(`:${String(name)}`))
      const hasBody = method !== 'get' && method !== 'delete'
      return output.parse(await sendRequest({ method, url, ...(hasBody ? { data: fields } : { params: fields }) }))
    },
    async uploadMedia(kind, bytes) {
      const { path: url, contentType } = MEDIA_TYPES[kind]
      // A copy, because axios sends the whole buffer behind a view.
      const data = new Uint8Array(bytes).buffer
      const config = { method: 'post', url, data, headers: { 'Content-Type': contentType } }
      return mediaReferenceSchema.parse(await transferMedia(config)).ref
    },
    async downloadMedia(kind, ref) {
      const url = `${MEDIA_TYPES[kind].path}/${ref}`
      return new Uint8Array(await transferMedia({ url, responseType: 'arraybuffer' }))
    },
  }
}
