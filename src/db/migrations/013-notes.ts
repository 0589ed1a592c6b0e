export const NOTES_MIGRATION = `
SELECT 1;
`
