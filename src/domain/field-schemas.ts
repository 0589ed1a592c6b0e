import type { NumberRange } from './number'
import type { Translate } from './translate'
import { z } from 'zod'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { formatDecimalInput, MINUS_SIGN, parseDecimalInput } from './number'
import { isSameName } from './text'

export interface NumberRule extends NumberRange {
  isInteger?: boolean
  /** Replaces the message for a fraction where `isInteger` is set. */
  fractionMessage?: string
}

/** Returns the message for the user when `value`, a result of `parseDecimalInput`, breaks `rule`. */
function findNumberError(value: number | null, rule: NumberRule, decimalSeparator: string, t: Translate): string | null {
  if (value === null)
    return t(rule.isInteger ? 'validation.integer' : 'validation.number', { separator: decimalSeparator })
  if (rule.isInteger && !Number.isInteger(value))
    return rule.fractionMessage ?? t('validation.integer')
  return value < rule.min || value > rule.max ? t('validation.range', { min: rule.min, max: rule.max }) : null
}

/** zod schemas for typed text, with translated messages. The number schemas turn text into numbers. */
export function createFieldSchemas(decimalSeparator: string, t: Translate) {
  function optionalText(maxLength: number) {
    return z.string().trim().max(maxLength, t('validation.tooLong', { maxLength }))
  }

  function requiredText(maxLength = MAX_NAME_LENGTH) {
    return optionalText(maxLength).min(1, t('validation.required'))
  }

  function optionalNumber(rule: NumberRule) {
    return z.string().trim().transform((text, context) => {
      if (text === '')
        return null
      const magnitude = parseDecimalInput(text.replace(MINUS_SIGN, ''), decimalSeparator)
      const value = magnitude && MINUS_SIGN.test(text) ? -magnitude : magnitude
      const message = findNumberError(value, rule, decimalSeparator, t)
      if (message !== null)
        context.addIssue({ code: 'custom', message })
      return value
    })
  }

  return {
    /** Translates the messages of a form's own rules. */
    t,
    optionalText,
    requiredText,
    /** A required name that none of `otherNames` equals, ignoring case. */
    uniqueName: (otherNames: readonly string[]) =>
      requiredText().refine(name => !otherNames.some(otherName => isSameName(otherName, name)), t('validation.nameInUse')),
    optionalNumber,
    requiredNumber: (rule: NumberRule) => optionalNumber(rule).pipe(z.number(t('validation.required'))),
    /** The default text of a number field. */
    formatNumberInput: (value: number | null) => formatDecimalInput(value, decimalSeparator),
  }
}

export type FieldSchemas = ReturnType<typeof createFieldSchemas>
