-- The seconds, goal and streak of the day ?1 (YYYY-MM-DD), or no row before onboarding.
-- It restates rules/summaries.js, goal.js and streak.js for the widgets and Siri. They use the
-- system SQLite, which is 3.9 on Android 7: no window functions, iif, TRUE or JSON.
WITH RECURSIVE run(day) AS (
  SELECT (SELECT max(localDate) FROM sessions WHERE localDate IN (?1, date(?1, '-1 day')))
  UNION ALL
  SELECT date(run.day, '-1 day') FROM run
  WHERE EXISTS (SELECT 1 FROM sessions WHERE localDate = date(run.day, '-1 day'))
)
SELECT
  (SELECT coalesce(sum(durationSec), 0) FROM sessions WHERE localDate = ?1) AS seconds,
  coalesce(
    (SELECT dailyGoalMin FROM goalChanges WHERE localDate <= ?1 ORDER BY localDate DESC LIMIT 1),
    (SELECT dailyGoalMin FROM goalChanges ORDER BY localDate LIMIT 1),
    5
  ) AS goalMinutes,
  (SELECT count(day) FROM run) AS streak
FROM settings
WHERE onboardingDone = 1
