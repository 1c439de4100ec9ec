-- name: GetAccountSummary :one
SELECT
    EXISTS (SELECT FROM account_codes AS code WHERE code.profile_id = @profile_id::uuid AND code.kind = 'recovery') AS has_recovery_code,
    (SELECT coalesce(sum(amount), 0) FROM point_entries AS entry
        WHERE entry.profile_id = @profile_id::uuid AND entry.fiscal_year = @fiscal_year AND entry.status = 'confirmed')::integer AS balance,
    (SELECT coalesce(sum(amount), 0) FROM point_entries AS entry
        WHERE entry.profile_id = @profile_id::uuid AND entry.status = 'pending')::integer AS pending_points,
    (SELECT count(*) FROM exchanges
        WHERE exchanges.profile_id = @profile_id::uuid AND exchanges.status = 'requested')::integer AS open_exchange_count,
    (SELECT coalesce(sum(units), 0) FROM exchanges
        WHERE exchanges.profile_id = @profile_id::uuid AND exchanges.status = 'fulfilled')::integer AS gift_code_count,
    (SELECT count(*) FROM health_records WHERE health_records.profile_id = @profile_id::uuid)::integer AS health_record_count,
    (SELECT count(*) FROM walks WHERE walks.profile_id = @profile_id::uuid)::integer AS walk_count,
    (SELECT count(*) FROM daily_activity AS day WHERE day.profile_id = @profile_id::uuid AND day.steps > 0)::integer AS activity_day_count;

-- name: VoidPendingPointEntries :exec
UPDATE point_entries SET status = 'void', settled_at = @now::timestamptz
WHERE profile_id = @profile_id::uuid AND status = 'pending';

-- name: ClearPointEntryNotes :exec
UPDATE point_entries SET note = '' WHERE profile_id = @profile_id::uuid AND note <> '';

-- name: ClearRejectionReasons :exec
UPDATE exchanges SET rejection_reason = NULL WHERE profile_id = @profile_id::uuid AND rejection_reason IS NOT NULL;

-- name: LockDailyActivity :exec
-- An upload locks days in date order, and then the profile for its foreign key. Taking
-- the days in that order before the profile is deleted keeps the two from deadlocking.
SELECT FROM daily_activity WHERE profile_id = $1 ORDER BY date FOR UPDATE;
