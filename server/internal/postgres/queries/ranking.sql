-- name: ListRankingCohorts :many
SELECT birth_year, gender, municipality, district_id, array_agg(id)::uuid[] AS profile_ids
FROM profiles
WHERE suspended_at IS NULL
GROUP BY birth_year, gender, municipality, district_id;

-- name: LockRankingSnapshot :exec
SELECT pg_advisory_xact_lock(hashtext('ranking snapshot'));

-- name: TryShareRankingSnapshot :one
SELECT pg_try_advisory_xact_lock_shared(hashtext('ranking snapshot'));

-- name: DeleteRankingTotals :exec
DELETE FROM ranking_totals;

-- name: DeleteRankingGroups :exec
WITH deleted_groups AS (DELETE FROM ranking_groups)
DELETE FROM ranking_positions;

-- name: CreateRankingTotals :copyfrom
INSERT INTO ranking_totals (bucket, profile_ids, today_steps, week_steps, month_steps) VALUES ($1, $2, $3, $4, $5);

-- name: CreateRankingGroups :copyfrom
INSERT INTO ranking_groups (period, group_key, participant_count, leader_ids, leader_steps) VALUES ($1, $2, $3, $4, $5);

-- name: CreateRankingPositions :copyfrom
INSERT INTO ranking_positions (period, group_key, first_position, min_steps, steps) VALUES ($1, $2, $3, $4, $5);

-- name: SetRankingSnapshotTime :exec
INSERT INTO ranking_snapshot (taken_at) VALUES ($1)
ON CONFLICT (is_singleton) DO UPDATE SET taken_at = excluded.taken_at;

-- name: GetRanking :one
-- One statement, so the list and the own row come from one snapshot.
WITH own AS (
    SELECT (
        CASE @period::text WHEN 'today' THEN today_steps WHEN 'week' THEN week_steps ELSE month_steps END
    )[array_position(profile_ids, @profile_id::uuid)] AS steps
    FROM ranking_totals
    WHERE bucket = @bucket::integer
)
SELECT snapshot.taken_at,
    coalesce(list.participant_count, 0)::integer AS participant_count,
    list.leader_steps,
    -- The nickname of a deleted or suspended leader is empty.
    ARRAY(
        SELECT coalesce((SELECT nickname FROM profiles WHERE id = leader_id AND suspended_at IS NULL), '')
        FROM unnest(list.leader_ids) AS leader_id
    )::text[] AS leader_nicknames,
    coalesce(array_position(list.leader_ids, @profile_id::uuid), 0)::integer AS own_leader_position,
    coalesce(own.steps, 0)::integer AS own_steps,
    coalesce((
        SELECT first_position + array_position(chunk.steps, own.steps) - 1
        FROM ranking_positions AS chunk
        WHERE chunk.period = list.period AND chunk.group_key = list.group_key AND min_steps <= own.steps
        ORDER BY min_steps DESC, first_position
        LIMIT 1
    ), 0)::integer AS own_rank
-- Without the LIMIT, the planner assumes many snapshots until the table is analyzed, and JIT-compiles every read.
FROM (SELECT taken_at FROM ranking_snapshot LIMIT 1) AS snapshot
LEFT JOIN ranking_groups AS list ON list.period = @period::text AND list.group_key = @group_key::text
LEFT JOIN own ON true;

-- name: ClearRankingTotal :exec
UPDATE ranking_totals SET profile_ids = array_replace(profile_ids, @profile_id::uuid, NULL)
WHERE bucket = @bucket AND @profile_id::uuid = ANY(profile_ids);

-- name: ClearRankingLeader :exec
UPDATE ranking_groups SET leader_ids = array_replace(leader_ids, @profile_id::uuid, NULL)
WHERE (period, group_key) IN (
    -- Locking in key order keeps two deletions from deadlocking.
    SELECT period, group_key FROM ranking_groups WHERE @profile_id::uuid = ANY(leader_ids) ORDER BY period, group_key FOR UPDATE
);

-- name: HasStepsSince :one
SELECT EXISTS (SELECT FROM daily_activity WHERE profile_id = @profile_id AND date >= @from_date AND steps > 0);

-- name: CountRankedResidents :one
SELECT coalesce(sum(participant_count), 0)::integer FROM ranking_groups, ranking_snapshot
WHERE period = @period AND group_key = @group_key AND taken_at >= @period_started_at;
