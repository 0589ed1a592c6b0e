export const WATCH_MIGRATION = `
SELECT 1;
`
