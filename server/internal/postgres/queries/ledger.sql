-- name: LockProfile :one
SELECT * FROM profiles WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockEarningProfiles :many
SELECT id, municipality FROM profiles
WHERE id = ANY(@profile_ids::uuid[]) AND suspended_at IS NULL
ORDER BY id
FOR NO KEY UPDATE;

-- name: GetBalance :one
SELECT coalesce(sum(amount), 0)::integer FROM point_entries
WHERE profile_id = @profile_id::uuid AND fiscal_year = @fiscal_year AND status = 'confirmed';

-- name: CreatePointEntry :exec
INSERT INTO point_entries (id, profile_id, created_at, settled_at, occurred_on, fiscal_year, amount, municipality, kind, status, ref_id, note)
VALUES (@id, @profile_id::uuid, @created_at, @settled_at, @occurred_on, @fiscal_year, @amount, @municipality, @kind, @status, @ref_id, @note);

-- name: CreateStepEntries :exec
INSERT INTO point_entries (id, profile_id, amount, municipality, created_at, settled_at, occurred_on, fiscal_year, kind, status)
SELECT unnest(@ids::uuid[]), unnest(@profile_ids::uuid[]), unnest(@amounts::integer[]), unnest(@municipalities::text[]),
    @now::timestamptz, @now::timestamptz, @occurred_on, @fiscal_year, 'steps', 'confirmed';

-- name: ConfirmPointEntry :execrows
UPDATE point_entries
SET status = 'confirmed', settled_at = @now::timestamptz, occurred_on = @today, fiscal_year = @fiscal_year
WHERE id = @id AND profile_id = @profile_id::uuid AND status = 'pending';

-- name: VoidPointEntry :execrows
UPDATE point_entries SET status = 'void', settled_at = @now::timestamptz
WHERE id = @id AND profile_id = @profile_id::uuid AND status = 'pending';

-- name: ListFiscalYearBalances :many
SELECT fiscal_year,
    coalesce(sum(amount) FILTER (WHERE status = 'confirmed'), 0)::integer AS balance,
    coalesce(sum(amount) FILTER (
        WHERE status = 'confirmed' AND occurred_on = @today AND kind IN ('event', 'checkup', 'body_comp')
    ), 0)::integer AS earned_today
FROM point_entries
WHERE profile_id = @profile_id::uuid
GROUP BY fiscal_year
ORDER BY fiscal_year DESC;

-- name: ListPointHistoryDates :many
SELECT DISTINCT occurred_on FROM point_entries
WHERE profile_id = @profile_id::uuid AND fiscal_year = @fiscal_year AND occurred_on < @before
ORDER BY occurred_on DESC
LIMIT @date_count::integer;

-- name: ListPointHistoryEntries :many
SELECT entry.id, entry.occurred_on, entry.kind, entry.amount, entry.status, entry.note, daily_activity.steps,
    exchanges.id AS exchange_id, exchanges.status AS exchange_status, coalesce(reward_options.name, '{}') AS option_name
FROM point_entries AS entry
LEFT JOIN daily_activity
    ON entry.kind = 'steps' AND daily_activity.profile_id = entry.profile_id AND daily_activity.date = entry.occurred_on
LEFT JOIN exchanges ON entry.kind = 'exchange' AND exchanges.id = entry.ref_id
LEFT JOIN reward_options ON reward_options.id = exchanges.option_id
WHERE entry.profile_id = @profile_id::uuid AND entry.fiscal_year = @fiscal_year
    AND entry.occurred_on BETWEEN @from_date AND @to_date
ORDER BY entry.occurred_on DESC, entry.created_at DESC, entry.id DESC;
