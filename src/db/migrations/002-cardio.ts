export const CARDIO_MIGRATION = `
SELECT 1;
`
