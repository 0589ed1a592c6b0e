export const SCHOOL_MIGRATION = `
SELECT 1;
`
