-- name: GetStaffByEmail :one
SELECT * FROM staff WHERE email = $1;

-- The row lock orders this after a concurrent password change or deactivation.
-- name: CreateStaffSession :execrows
INSERT INTO staff_sessions (token_hash, staff_id, created_at, last_seen_at)
SELECT @token_hash, id, @now, @now
FROM staff
WHERE id = @staff_id AND password_hash = @password_hash AND active
FOR SHARE;

-- name: TouchStaffSession :one
UPDATE staff_sessions SET last_seen_at = @now
FROM staff
WHERE token_hash = @token_hash AND staff.id = staff_id AND staff.active
    AND last_seen_at > @idle_cutoff AND staff_sessions.created_at > @lifetime_cutoff
RETURNING sqlc.embed(staff);

-- name: DeleteStaffSession :exec
DELETE FROM staff_sessions WHERE token_hash = $1;

-- name: DeleteSessionsOfStaff :exec
DELETE FROM staff_sessions WHERE staff_id = $1;

-- name: DeleteExpiredStaffSessions :exec
DELETE FROM staff_sessions WHERE last_seen_at <= $1;
