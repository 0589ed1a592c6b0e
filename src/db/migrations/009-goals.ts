export const GOALS_MIGRATION = `
SELECT 1;
`
