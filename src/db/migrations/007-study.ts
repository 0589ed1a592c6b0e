export const STUDY_MIGRATION = `
SELECT 1;
`
