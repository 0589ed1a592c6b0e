export const ALBUMS_MIGRATION = `
SELECT 1;
`
