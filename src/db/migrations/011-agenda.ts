export const AGENDA_MIGRATION = `
SELECT 1;
`
