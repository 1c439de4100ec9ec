-- name: UpdateRankingTotals :exec
WITH sums AS (
    SELECT profile_id,
        sum(steps) FILTER (WHERE date = @today::date) AS today_steps,
        sum(steps) FILTER (WHERE date >= @week_start::date) AS week_steps,
        sum(steps) FILTER (WHERE date >= @month_start::date) AS month_steps
    FROM daily_activity
    WHERE date BETWEEN least(@week_start::date, @month_start::date) AND @today::date
    GROUP BY profile_id
), latest AS (
    SELECT profiles.id AS profile_id, coalesce(sums.today_steps, 0) AS today_steps,
        coalesce(sums.week_steps, 0) AS week_steps, coalesce(sums.month_steps, 0) AS month_steps,
        (sqlc.arg(year)::integer - birth_year) / 10 * 10 AS age_band, gender, municipality, district_id
    FROM profiles
    LEFT JOIN sums ON sums.profile_id = profiles.id AND profiles.suspended_at IS NULL
)
INSERT INTO ranking_totals (profile_id, today_steps, week_steps, month_steps, age_band, gender, municipality, district_id)
SELECT * FROM latest
WHERE NOT EXISTS (
    SELECT FROM ranking_totals AS stored
    WHERE stored.profile_id = latest.profile_id
        AND (stored.today_steps, stored.week_steps, stored.month_steps, stored.age_band, stored.gender, stored.district_id)
            IS NOT DISTINCT FROM (latest.today_steps, latest.week_steps, latest.month_steps, latest.age_band, latest.gender, latest.district_id)
)
ON CONFLICT (profile_id) DO UPDATE
SET today_steps = excluded.today_steps, week_steps = excluded.week_steps, month_steps = excluded.month_steps,
    age_band = excluded.age_band, gender = excluded.gender, municipality = excluded.municipality, district_id = excluded.district_id;

-- name: ListRankingCohorts :many
SELECT age_band, gender, municipality, district_id,
    array_agg(profile_id)::uuid[] AS profile_ids, array_agg(today_steps)::integer[] AS today_steps,
    array_agg(week_steps)::integer[] AS week_steps, array_agg(month_steps)::integer[] AS month_steps
FROM ranking_totals
GROUP BY age_band, gender, municipality, district_id;

-- name: DeleteRankingLists :exec
WITH deleted_groups AS (DELETE FROM ranking_groups)
DELETE FROM ranking_chunks;

-- name: CreateRankingGroups :copyfrom
INSERT INTO ranking_groups (period, group_key, participant_count, leader_ids, leader_steps) VALUES ($1, $2, $3, $4, $5);

-- name: CreateRankingChunks :copyfrom
INSERT INTO ranking_chunks (period, group_key, first_position, min_steps, steps) VALUES ($1, $2, $3, $4, $5);

-- name: SetRankingSnapshotTime :exec
INSERT INTO ranking_snapshot (taken_at) VALUES ($1)
ON CONFLICT (is_singleton) DO UPDATE SET taken_at = excluded.taken_at;

-- name: GetRanking :one
-- One statement, so the list and the own row come from one snapshot.
WITH own AS (
    SELECT age_band, gender, municipality, district_id,
        CASE @period::text WHEN 'today' THEN today_steps WHEN 'week' THEN week_steps ELSE month_steps END AS steps
    FROM ranking_totals
    WHERE ranking_totals.profile_id = @profile_id::uuid
)
SELECT ranking_snapshot.taken_at,
    coalesce(list.participant_count, 0)::integer AS participant_count,
    list.leader_steps,
    -- The nickname of a deleted or suspended leader is empty.
    ARRAY(
        SELECT coalesce((SELECT nickname FROM profiles WHERE id = list.leader_ids[position] AND suspended_at IS NULL), '')
        FROM generate_subscripts(list.leader_ids, 1) AS position
    )::text[] AS leader_nicknames,
    coalesce(array_position(list.leader_ids, @profile_id::uuid), 0)::integer AS own_leader_position,
    coalesce(own.steps, 0)::integer AS own_steps,
    coalesce((
        SELECT first_position + array_position(chunk.steps, own.steps) - 1
        FROM ranking_chunks AS chunk
        WHERE chunk.period = list.period AND chunk.group_key = list.group_key AND min_steps <= own.steps
        ORDER BY min_steps DESC, first_position
        LIMIT 1
    ), 0)::integer AS own_rank,
    coalesce(own.age_band, 0)::integer AS own_age_band, coalesce(own.gender, '')::text AS own_gender,
    coalesce(own.municipality, '')::text AS own_municipality, coalesce(own.district_id, '')::text AS own_district_id
FROM ranking_snapshot
LEFT JOIN ranking_groups AS list ON list.period = @period::text AND list.group_key = @group_key::text
LEFT JOIN own ON true;

-- name: HasStepsSince :one
SELECT EXISTS (SELECT FROM daily_activity WHERE profile_id = @profile_id AND date >= @from_date AND steps > 0);

-- name: CountRankedResidents :one
SELECT coalesce(sum(participant_count), 0)::integer FROM ranking_groups, ranking_snapshot
WHERE period = @period AND group_key = @group_key AND taken_at >= @period_started_at;
