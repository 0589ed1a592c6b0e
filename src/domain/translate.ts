import type { i18n } from 'i18next'

/** i18next's `t`, which a rule that produces user text takes as a parameter. */
export type Translate = i18n['t']
