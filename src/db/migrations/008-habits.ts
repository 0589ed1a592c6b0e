export const HABITS_MIGRATION = `
SELECT 1;
`
