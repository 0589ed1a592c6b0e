export const SHOPPING_MIGRATION = `
SELECT 1;
`
