export const FOCUS_LIMITS_MIGRATION = `
ALTER TABLE app_groups RENAME COLUMN first_unjudged_date TO first_unevaluated_date;
`
