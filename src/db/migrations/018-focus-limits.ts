/** SQL that converts the 1.0.0 restriction in the JSON expression `source`, whose single limit becomes a list. */
function buildRestrictionSql(source: string): string {
  return `json_object(
    'appTokens', ${source} -> '$.appTokens',
    'limits', json_array(json_patch(
      json_remove(${source} -> '$.limit', '$.schedule'),
      coalesce(${source} -> '$.limit.schedule', '{"weekdays":[0,1,2,3,4,5,6]}')
    )),
    'unlockMin', ${source} -> '$.unlockMin',
    'isBlockedDuringWorkouts', json('false')
  )`
}

export const FOCUS_LIMITS_MIGRATION = `
ALTER TABLE app_groups RENAME COLUMN first_unjudged_date TO first_unevaluated_date;
ALTER TABLE app_groups ADD COLUMN phrase TEXT NOT NULL DEFAULT '';
ALTER TABLE app_groups ADD COLUMN past_restrictions TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(past_restrictions));
UPDATE app_groups SET
  restriction = ${buildRestrictionSql('restriction')},
  pending_change = json_set(pending_change, '$.restriction', ${buildRestrictionSql(`pending_change -> '$.restriction'`)});

ALTER TABLE usage_days ADD COLUMN exempt_minutes REAL NOT NULL DEFAULT 0.0 CHECK (exempt_minutes >= 0);
-- 1.0.0 kept the rows that it had written while the clock was ahead.
DELETE FROM usage_days
WHERE opens = 0 AND minutes = 0 AND date > (SELECT first_unevaluated_date FROM app_groups WHERE id = group_id);

-- Use over all limited apps, each counted once. 1.0.0 measured only per group, so its dates keep their sums.
CREATE TABLE usage_totals (
  date TEXT PRIMARY KEY,
  opens INTEGER NOT NULL CHECK (opens >= 0),
  minutes REAL NOT NULL CHECK (minutes >= 0)
) STRICT, WITHOUT ROWID;
INSERT INTO usage_totals
SELECT date, sum(opens), total(minutes) FROM usage_days WHERE opens > 0 OR minutes > 0 GROUP BY date;

ALTER TABLE focus_challenge ADD COLUMN loosened_date TEXT;
`
