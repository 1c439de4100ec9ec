-- name: CreateStaff :one
INSERT INTO staff (email, name, role, municipality, created_at)
VALUES (@email, @name, @role, nullif(@municipality::text, ''), @now)
RETURNING *;

-- name: GetStaff :one
SELECT * FROM staff WHERE id = $1;

-- name: LockStaff :one
SELECT * FROM staff WHERE id = $1 FOR NO KEY UPDATE;

-- name: ListStaff :many
SELECT * FROM staff
WHERE (municipality = @municipality::text OR (municipality IS NULL AND @includes_admins::boolean))
    AND strpos(lower(normalize(name || ' ' || email, NFKC)), @search::text) > 0
ORDER BY NOT active, name, id
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: UpdateStaff :exec
UPDATE staff SET name = @name, role = @role, municipality = nullif(@municipality::text, '') WHERE id = @id;

-- name: SetStaffActive :exec
UPDATE staff SET active = @active WHERE id = @id;

-- name: SetStaffPassword :exec
UPDATE staff SET password_hash = @password_hash::text WHERE id = @id;

-- name: CreateStaffLink :exec
INSERT INTO staff_links (staff_id, token_hash, send_at, expires_at) VALUES (@staff_id, @token_hash, @send_at, @expires_at);

-- name: ClaimDueStaffLink :one
-- Moving send_at forward keeps other workers away and schedules the retry.
UPDATE staff_links SET token_hash = @token_hash, send_at = @retry_at::timestamptz
FROM staff
WHERE staff.id = staff_links.staff_id AND staff_links.id = (
    SELECT due.id FROM staff_links AS due
    WHERE due.send_at <= @now::timestamptz AND due.expires_at > @now::timestamptz
    ORDER BY due.send_at
    LIMIT 1
    FOR UPDATE SKIP LOCKED
)
RETURNING staff_links.id, staff_links.expires_at, sqlc.embed(staff);

-- name: MarkStaffLinkSent :exec
UPDATE staff_links SET send_at = NULL WHERE id = $1;

-- name: GetStaffByLink :one
SELECT staff.* FROM staff_links JOIN staff ON staff.id = staff_id
WHERE token_hash = @token_hash AND expires_at > @now AND active;

-- name: GetLatestStaffLink :one
SELECT send_at, expires_at FROM staff_links WHERE staff_id = @staff_id AND expires_at > @now ORDER BY expires_at DESC LIMIT 1;

-- name: DeleteLinksOfStaff :exec
DELETE FROM staff_links WHERE staff_id = $1;

-- name: DeleteExpiredStaffLinks :exec
DELETE FROM staff_links WHERE expires_at <= $1;

-- name: ListDigestRecipients :many
SELECT staff.* FROM staff LEFT JOIN staff_digests ON staff_id = id
WHERE active AND password_hash IS NOT NULL AND enabled IS NOT false AND last_date IS DISTINCT FROM @today::date
ORDER BY id;

-- name: ClaimDigest :execrows
INSERT INTO staff_digests AS stored (staff_id, last_date) VALUES (@staff_id, @today::date)
ON CONFLICT (staff_id) DO UPDATE SET last_date = excluded.last_date
WHERE stored.last_date IS DISTINCT FROM excluded.last_date;

-- name: IsDigestEnabled :one
SELECT NOT EXISTS (SELECT FROM staff_digests WHERE staff_id = $1 AND NOT enabled);

-- name: SetDigestEnabled :exec
INSERT INTO staff_digests (staff_id, enabled) VALUES (@staff_id, @enabled)
ON CONFLICT (staff_id) DO UPDATE SET enabled = excluded.enabled;
