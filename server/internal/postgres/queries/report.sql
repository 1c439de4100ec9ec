-- name: GetFirstReportMonth :one
SELECT coalesce(min(month), @today::date)::date FROM report_activity;

-- name: ListActivityCohorts :many
-- People are counted in the latest month of the range; steps are summed over all of it.
WITH in_range AS (
    SELECT *, month = max(month) OVER () AS is_latest FROM report_activity
    WHERE municipality = @municipality::text AND month BETWEEN @first_month::date AND @last_month::date
)
SELECT district_id, age_band, gender,
    coalesce(sum(participant_count) FILTER (WHERE is_latest), 0)::integer AS participant_count,
    coalesce(sum(active_count) FILTER (WHERE is_latest), 0)::integer AS active_count,
    coalesce(sum(year_active_count) FILTER (WHERE is_latest), 0)::integer AS year_active_count,
    sum(day_count)::bigint AS day_count, sum(step_total)::bigint AS step_total
FROM in_range
GROUP BY district_id, age_band, gender;

-- name: ListActivityMonths :many
SELECT month, sum(participant_count)::integer AS participant_count, sum(new_count)::integer AS new_count,
    sum(active_count)::integer AS active_count, sum(year_active_count)::integer AS year_active_count,
    sum(day_count)::bigint AS day_count, sum(step_total)::bigint AS step_total
FROM report_activity
WHERE municipality = @municipality AND month BETWEEN @first_month AND @last_month
GROUP BY month
ORDER BY month;

-- name: ListPointLines :many
SELECT line, (settled_on > make_date(fiscal_year + 1, 3, 31))::boolean AS is_late, sum(points)::bigint AS points
FROM report_points
WHERE municipality = @municipality AND month BETWEEN @first_month AND @last_month
GROUP BY 1, 2;

-- name: ListRewardEvents :many
SELECT option_id, event, (month < @first_month::date)::boolean AS is_earlier,
    sum(item_count)::bigint AS item_count, sum(units)::bigint AS units, sum(points)::bigint AS points
FROM report_rewards
WHERE month <= @last_month::date
GROUP BY 1, 2, 3;
