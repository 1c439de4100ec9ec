-- name: ReplaceAccountCode :exec
INSERT INTO account_codes (profile_id, kind, code_hash, expires_at)
VALUES (@profile_id, @kind, @code_hash, @expires_at)
ON CONFLICT (profile_id, kind) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failure_count = 0, locked_until = NULL;

-- name: GetValidAccountCode :one
SELECT * FROM account_codes
WHERE code_hash = @code_hash AND (expires_at IS NULL OR expires_at > @now::timestamptz);

-- name: SetAccountCodeFailures :exec
UPDATE account_codes SET failure_count = @failure_count, locked_until = @locked_until WHERE code_hash = @code_hash;

-- name: DeleteRedeemedAccountCodes :exec
-- A transfer code belongs to the phone that issued it, so any redemption cancels it.
DELETE FROM account_codes WHERE profile_id = @profile_id AND kind IN (@kind, 'transfer');

-- name: CreateAccountTransfer :exec
INSERT INTO account_transfers (id, profile_id, kind, created_at) VALUES (@id, @profile_id, @kind, @created_at);

-- name: CreateRevokedSession :exec
INSERT INTO revoked_sessions (id, revoked_at) VALUES (@id, @revoked_at);

-- name: ReplaceSession :one
UPDATE profiles SET auth_uid = gen_random_uuid(), session_key_hash = @session_key_hash, session_used = false
WHERE id = @id
RETURNING *;

-- name: DeleteProfile :exec
DELETE FROM profiles WHERE id = $1;

-- name: DeletePushToken :exec
DELETE FROM push_tokens WHERE profile_id = $1;
