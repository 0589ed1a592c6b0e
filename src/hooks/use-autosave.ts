import type { UseMutateFunction } from '@tanstack/react-query'
import { useCallback, useState } from 'react'

/** For input that is stored on every change. Unlike the mutation's `isError`, `hasFailed` stays true until a save succeeds. */
export function useAutosave<Result, Values, MutateResult>(mutate: UseMutateFunction<Result, Error, Values, MutateResult>) {
  const [hasFailed, setHasFailed] = useState(false)
  const saveValues = useCallback(
    (values: Values) => mutate(values, { onSettled: (_result, error) => setHasFailed(error !== null) }),
    [mutate],
  )
  return { saveValues, hasFailed }
}
