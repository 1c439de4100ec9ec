-- name: CreateCheckup :one
INSERT INTO checkups (id, profile_id, municipality, kind, taken_on, entry_id, status, created_at)
VALUES (@id, @profile_id, @municipality, @kind, @taken_on, @entry_id, 'pending', @created_at)
RETURNING *;

-- name: HasCheckup :one
SELECT EXISTS (
    SELECT FROM checkups WHERE profile_id = @profile_id AND kind = @kind AND taken_on = @taken_on AND status <> 'void'
);

-- The order is the order in which profiles must be locked.
-- name: ListCheckupsByID :many
SELECT * FROM checkups WHERE id = ANY(@ids::uuid[]) ORDER BY profile_id;

-- name: SettleCheckup :execrows
UPDATE checkups SET status = @status WHERE id = @id AND status = 'pending';

-- name: ListCheckups :many
SELECT sqlc.embed(checkups), profiles.nickname, profiles.participant_number,
    (profiles.suspended_at IS NOT NULL)::boolean AS suspended
FROM checkups
JOIN profiles ON profiles.id = checkups.profile_id
WHERE checkups.status = @status
    AND checkups.municipality = @municipality
    AND @kind::text IN ('', checkups.kind)
ORDER BY checkups.created_at DESC, checkups.id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- Separate from ListCheckups so that each has a plan on its own index.
-- name: ListParticipantCheckups :many
SELECT sqlc.embed(checkups), profiles.nickname, profiles.participant_number,
    (profiles.suspended_at IS NOT NULL)::boolean AS suspended
FROM checkups
JOIN profiles ON profiles.id = checkups.profile_id
WHERE profiles.participant_number = @participant_number
    AND checkups.status = @status
    AND checkups.municipality = @municipality
    AND @kind::text IN ('', checkups.kind)
ORDER BY checkups.created_at DESC, checkups.id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: GetPendingCheckupSummary :one
SELECT count(*)::integer AS count, coalesce(min(created_at), @now::timestamptz)::timestamptz AS oldest_created_at
FROM checkups
WHERE status = 'pending' AND municipality = @municipality;

-- name: ListPendingCheckupIDs :many
SELECT id FROM checkups
WHERE status = 'pending' AND municipality = @municipality AND created_at <= @entered_until
ORDER BY created_at, id
LIMIT @row_limit::integer;
