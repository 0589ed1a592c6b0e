import { z } from 'zod'

/** One JSON route. `input` holds the path parameters together with the query string (GET) or the body. */
export interface Endpoint<Input extends z.ZodObject = z.ZodObject, Output extends z.ZodType = z.ZodType> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  path: string
  input: Input
  /** `z.void()` is a 204 response. */
  output: Output
}

export function defineEndpoint<Shape extends z.ZodRawShape, Output extends z.ZodType>(
  method: Endpoint['method'],
  path: string,
  inputShape: Shape,
  output: Output,
) {
  return { method, path, input: z.object(inputShape), output }
}
