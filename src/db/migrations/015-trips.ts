export const TRIPS_MIGRATION = `
SELECT 1;
`
