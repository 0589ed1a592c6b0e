export const HEALTH_MIGRATION = `
SELECT 1;
`
