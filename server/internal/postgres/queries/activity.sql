-- name: UpsertDailyActivity :exec
INSERT INTO daily_activity AS stored (profile_id, updated_at, date, steps, distance_m, kcal, earned_points, source)
SELECT @profile_id, @now, unnest(@dates::date[]), unnest(@steps::integer[]), unnest(@distances_m::integer[]),
    unnest(@kcals::double precision[]), unnest(@earned_points::integer[]), unnest(@sources::text[])
ON CONFLICT (profile_id, date) DO UPDATE
SET updated_at = excluded.updated_at, steps = excluded.steps, distance_m = excluded.distance_m,
    kcal = excluded.kcal, source = excluded.source,
    earned_points = greatest(stored.earned_points, excluded.earned_points)
WHERE excluded.steps > stored.steps;

-- name: ListDailyActivity :many
SELECT * FROM daily_activity
WHERE profile_id = @profile_id AND date BETWEEN @from_date AND @to_date
ORDER BY date;

-- name: ListUnawardedDates :many
SELECT DISTINCT date FROM daily_activity
WHERE earned_points > awarded_points AND date < @today
ORDER BY date;

-- name: ListUnawardedProfiles :many
SELECT profile_id FROM daily_activity
WHERE earned_points > awarded_points AND date = @date AND profile_id > @after_profile_id
ORDER BY profile_id
LIMIT @batch_size::integer;

-- name: MarkStepPointsAwarded :many
WITH unawarded AS (
    SELECT profile_id, date, earned_points - awarded_points AS amount
    FROM daily_activity
    WHERE daily_activity.date = @date AND daily_activity.profile_id = ANY(@profile_ids::uuid[])
        AND earned_points > awarded_points
    FOR NO KEY UPDATE
)
UPDATE daily_activity SET awarded_points = earned_points
FROM unawarded
WHERE daily_activity.profile_id = unawarded.profile_id AND daily_activity.date = unawarded.date
RETURNING unawarded.profile_id, unawarded.amount::integer AS amount;

-- name: RequestStepResend :exec
UPDATE municipalities SET step_resend_requested_at = @now::timestamptz;
