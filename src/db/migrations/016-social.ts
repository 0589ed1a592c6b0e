export const SOCIAL_MIGRATION = `
SELECT 1;
`
