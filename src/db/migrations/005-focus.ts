export const FOCUS_MIGRATION = `
SELECT 1;
`
