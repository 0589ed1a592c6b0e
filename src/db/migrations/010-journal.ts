export const JOURNAL_MIGRATION = `
SELECT 1;
`
