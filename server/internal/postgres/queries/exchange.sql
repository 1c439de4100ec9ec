-- name: ListActiveRewardOptions :many
SELECT * FROM reward_options WHERE municipality = $1 AND active ORDER BY position, id;

-- name: CreateExchange :exec
INSERT INTO exchanges (id, profile_id, municipality, option_id, fiscal_year, units, points, status, created_at)
VALUES (@id, @profile_id::uuid, @municipality, @option_id, @fiscal_year, @units, @points, 'requested', @now);

-- name: GetExchange :one
SELECT sqlc.embed(exchanges), sqlc.embed(reward_options)
FROM exchanges JOIN reward_options ON reward_options.id = exchanges.option_id
WHERE exchanges.id = $1;

-- name: ListProfileExchanges :many
SELECT sqlc.embed(exchanges), sqlc.embed(reward_options)
FROM exchanges JOIN reward_options ON reward_options.id = exchanges.option_id
WHERE exchanges.profile_id = @profile_id::uuid AND (
    sqlc.narg(before_id)::uuid IS NULL
    OR (exchanges.created_at, exchanges.id) < (SELECT last.created_at, last.id FROM exchanges AS last WHERE last.id = sqlc.narg(before_id))
)
ORDER BY exchanges.created_at DESC, exchanges.id DESC
LIMIT @row_count::integer;

-- name: ResolveExchange :execrows
UPDATE exchanges SET status = @status, rejection_reason = @rejection_reason, resolved_at = @now::timestamptz
WHERE id = @id AND status = 'requested';

-- name: CancelOpenExchanges :many
UPDATE exchanges SET status = 'cancelled', resolved_at = @now::timestamptz
WHERE profile_id = @profile_id::uuid AND status = 'requested'
RETURNING *;

-- name: CountWaitingExchanges :one
SELECT count(*)::integer AS exchange_count, coalesce(min(created_at), @now)::timestamptz AS oldest_created_at
FROM exchanges
WHERE status = 'requested' AND @municipality::text IN ('', municipality);

-- name: ListWaitingExchanges :many
SELECT sqlc.embed(exchanges), sqlc.embed(reward_options), profiles.nickname, profiles.participant_number, profiles.suspended_at
FROM exchanges
JOIN reward_options ON reward_options.id = exchanges.option_id
LEFT JOIN profiles ON profiles.id = exchanges.profile_id
WHERE exchanges.status = 'requested' AND @municipality::text IN ('', exchanges.municipality)
    AND @option_id::text IN ('', exchanges.option_id)
ORDER BY exchanges.created_at, exchanges.id
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: ListResolvedExchanges :many
SELECT sqlc.embed(exchanges), sqlc.embed(reward_options), profiles.nickname, profiles.participant_number, profiles.suspended_at
FROM exchanges
JOIN reward_options ON reward_options.id = exchanges.option_id
LEFT JOIN profiles ON profiles.id = exchanges.profile_id
WHERE exchanges.status = @status AND @municipality::text IN ('', exchanges.municipality)
    AND @option_id::text IN ('', exchanges.option_id)
ORDER BY exchanges.created_at DESC, exchanges.id DESC
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: ListExchangesByParticipantNumber :many
SELECT sqlc.embed(exchanges), sqlc.embed(reward_options), profiles.nickname, profiles.participant_number, profiles.suspended_at
FROM exchanges
JOIN reward_options ON reward_options.id = exchanges.option_id
LEFT JOIN profiles ON profiles.id = exchanges.profile_id
WHERE profiles.participant_number = @participant_number AND @municipality::text IN ('', exchanges.municipality)
ORDER BY exchanges.created_at DESC, exchanges.id DESC
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: SumPointsByKind :many
SELECT kind, sum(amount)::integer AS points FROM point_entries
WHERE profile_id = @profile_id::uuid AND fiscal_year = @fiscal_year AND status = 'confirmed'
GROUP BY kind
ORDER BY points DESC, kind;

-- name: SummarizeUploads :one
WITH days AS (
    SELECT steps, awarded_points,
        date(timezone('UTC', updated_at) + make_interval(secs => sqlc.arg(utc_offset_seconds)::integer)) - date > sqlc.arg(late_upload_days)::integer AS is_late
    FROM daily_activity
    WHERE profile_id = @profile_id AND date > @after_date AND date <= @to_date
)
SELECT count(*)::integer AS day_count,
    coalesce(avg(steps), 0)::integer AS average_steps,
    count(*) FILTER (WHERE steps >= @high_step_count::integer)::integer AS high_day_count,
    count(*) FILTER (WHERE is_late)::integer AS late_day_count,
    coalesce(sum(awarded_points) FILTER (WHERE is_late), 0)::integer AS late_points
FROM days;

-- name: ListRecentTransfers :many
SELECT kind, created_at FROM account_transfers WHERE profile_id = $1 ORDER BY created_at DESC LIMIT 10;
