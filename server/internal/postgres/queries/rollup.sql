-- name: GetReportRefreshTime :one
SELECT refreshed_at FROM report_refresh;

-- name: SetReportRefreshTime :exec
INSERT INTO report_refresh (refreshed_at) VALUES ($1)
ON CONFLICT (is_singleton) DO UPDATE SET refreshed_at = excluded.refreshed_at;

-- name: GetFirstRegistrationTime :one
SELECT coalesce(min(created_at), @now::timestamptz)::timestamptz FROM profiles;

-- name: DeleteActivityRollup :exec
DELETE FROM report_activity WHERE month >= @from_month;

-- name: CreateActivityRollup :exec
WITH sums AS (
    SELECT profile_id, count(*) AS day_count, sum(steps) AS step_total
    FROM daily_activity
    WHERE date >= @month::date AND date < @before_date::date AND steps > 0
    GROUP BY profile_id
), former_residences AS (
    -- Where a resident who has moved since then lived at the end of the month.
    SELECT DISTINCT ON (profile_id) profile_id, from_municipality, from_district_id
    FROM municipality_moves
    WHERE moved_on >= @next_month::date
    ORDER BY profile_id, moved_on, id
)
INSERT INTO report_activity (
    municipality, district_id, age_band, gender, month,
    participant_count, new_count, active_count, year_active_count, day_count, step_total
)
SELECT coalesce(from_municipality, municipality), coalesce(from_district_id, district_id),
    greatest(sqlc.arg(fiscal_year)::integer - birth_year, 0) / 10 * 10, gender, @month::date,
    count(*),
    count(*) FILTER (WHERE created_at >= @month_started_at::timestamptz),
    count(sums.profile_id),
    count(*) FILTER (WHERE sums.profile_id IS NOT NULL OR (suspended_at IS NULL AND EXISTS (
        SELECT FROM daily_activity AS earlier
        WHERE earlier.profile_id = profiles.id AND earlier.steps > 0
            AND earlier.date >= @fiscal_year_start::date AND earlier.date < @month::date
    ))),
    coalesce(sum(sums.day_count), 0), coalesce(sum(sums.step_total), 0)
FROM profiles
LEFT JOIN sums ON sums.profile_id = profiles.id AND suspended_at IS NULL
LEFT JOIN former_residences ON former_residences.profile_id = profiles.id
WHERE created_at < @month_ended_at::timestamptz
GROUP BY 1, 2, 3, 4;

-- name: DeletePointRollup :exec
DELETE FROM report_points WHERE settled_on >= @from_date;

-- name: CreateEntryRollup :exec
INSERT INTO report_points (municipality, month, fiscal_year, settled_on, line, points)
SELECT municipality,
    -- A refund made after the year's end is dated in the next year, and counts in March.
    date_trunc('month', least(occurred_on, make_date(fiscal_year + 1, 3, 31))::timestamp)::date,
    fiscal_year,
    timezone(@time_zone::text, settled_at)::date,
    CASE WHEN kind = 'exchange' AND amount > 0 THEN 'refund' ELSE kind END,
    sum(amount)
FROM point_entries
WHERE status = 'confirmed' AND settled_at >= @from_time::timestamptz
GROUP BY 1, 2, 3, 4, 5;

-- name: CreateMoveRollup :exec
WITH sides AS (
    SELECT to_municipality AS municipality, moved_on, 'moved_in' AS line, points FROM municipality_moves
    UNION ALL
    SELECT from_municipality, moved_on, 'moved_out', -points FROM municipality_moves
)
INSERT INTO report_points (municipality, month, fiscal_year, settled_on, line, points)
SELECT municipality, date_trunc('month', moved_on::timestamp)::date, extract(year FROM moved_on - interval '3 months'), moved_on, line, sum(points)
FROM sides
WHERE moved_on >= @from_date::date
GROUP BY municipality, moved_on, line;

-- name: DeleteRewardRollup :exec
DELETE FROM report_rewards;

-- name: CreateRewardRollup :exec
WITH events AS (
    SELECT option_id, created_at AS occurred_at, 'requested' AS event, units, points FROM exchanges
    UNION ALL
    SELECT option_id, resolved_at, status, units, points FROM exchanges WHERE status <> 'requested'
    UNION ALL
    SELECT option_id, created_at, 'imported', code_count, 0 FROM gift_code_batches
    UNION ALL
    SELECT option_id, issued_at, 'typed', 1, 0 FROM gift_codes WHERE batch_id IS NULL
    UNION ALL
    SELECT option_id, issued_at, 'issued', 1, 0 FROM gift_codes WHERE issued_at IS NOT NULL
    UNION ALL
    SELECT option_id, withdrawn_at, CASE WHEN issued_at IS NULL THEN 'withdrawn' ELSE 'replaced' END, 1, 0
    FROM gift_codes WHERE withdrawn_at IS NOT NULL
)
INSERT INTO report_rewards (option_id, month, event, item_count, units, points)
SELECT option_id, date_trunc('month', timezone(@time_zone::text, occurred_at))::date, event, count(*), sum(units), sum(points)
FROM events
GROUP BY 1, 2, 3;
