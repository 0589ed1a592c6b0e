import type { NumberRange } from './number'
import { z } from 'zod'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { i18n } from '@/lib/i18n'
import { formatDecimalInput, parseDecimalInput } from './number'

export interface NumberRule extends NumberRange {
  isInteger?: boolean
}

/** Returns the message for the user when `value`, a result of `parseDecimalInput`, breaks `rule`. */
function findNumberError(value: number | null, rule: NumberRule, decimalSeparator: string): string | null {
  if (value === null)
    return i18n.t(rule.isInteger ? 'validation.integer' : 'validation.number', { separator: decimalSeparator })
  if (rule.isInteger && !Number.isInteger(value))
    return i18n.t('validation.integer')
  return value < rule.min || value > rule.max ? i18n.t('validation.range', { min: rule.min, max: rule.max }) : null
}

/** zod schemas for typed text, with translated messages. The number schemas turn text into numbers. */
export function createFieldSchemas(decimalSeparator: string) {
  function optionalText(maxLength: number) {
    return z.string().trim().max(maxLength, i18n.t('validation.tooLong', { maxLength }))
  }

  function optionalNumber(rule: NumberRule) {
    return z.string().trim().transform((text, context) => {
      if (text === '')
        return null
      const value = parseDecimalInput(text, decimalSeparator)
      const message = findNumberError(value, rule, decimalSeparator)
      if (message !== null)
        context.addIssue({ code: 'custom', message })
      return value
    })
  }

  return {
    optionalText,
    requiredText: (maxLength = MAX_NAME_LENGTH) => optionalText(maxLength).min(1, i18n.t('validation.required')),
    optionalNumber,
    requiredNumber: (rule: NumberRule) => optionalNumber(rule).pipe(z.number(i18n.t('validation.required'))),
    /** The default text of a number field. */
    formatNumberInput: (value: number | null) => formatDecimalInput(value, decimalSeparator),
  }
}

export type FieldSchemas = ReturnType<typeof createFieldSchemas>
