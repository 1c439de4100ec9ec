-- name: CreateEvent :one
INSERT INTO events (id, municipality, title, description, venue, starts_at, ends_at, points, image_id, code_mode, checkin_secret, created_at)
VALUES (@id, @municipality, @title, @description, @venue, @starts_at, @ends_at, @points, @image_id, @code_mode, @checkin_secret, @created_at)
RETURNING *;

-- name: UpdateEvent :one
UPDATE events
SET title = @title, description = @description, venue = @venue, starts_at = @starts_at, ends_at = @ends_at,
    points = @points, image_id = @image_id, code_mode = @code_mode
WHERE id = @id
RETURNING *;

-- name: CancelEvent :one
UPDATE events SET cancelled_at = @now::timestamptz WHERE id = @id
RETURNING *;

-- name: SetEventCheckinSecret :one
UPDATE events SET checkin_secret = @checkin_secret WHERE id = @id
RETURNING *;

-- name: GetEvent :one
SELECT * FROM events WHERE id = $1;

-- name: LockEventForUpdate :one
SELECT * FROM events WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockEventForShare :one
SELECT * FROM events WHERE id = $1 FOR SHARE;

-- name: ListUpcomingEvents :many
SELECT sqlc.embed(events),
    EXISTS (SELECT FROM event_checkins WHERE event_id = events.id AND profile_id = @profile_id::uuid) AS checked_in
FROM events
WHERE municipality = @municipality AND ends_at >= @now
ORDER BY starts_at, id
LIMIT @row_limit::integer;

-- Upcoming events are listed soonest first, and ended events latest first.
-- name: SearchEvents :many
SELECT sqlc.embed(events),
    (SELECT count(*) FROM event_checkins WHERE event_id = events.id)::integer AS attendee_count
FROM events
WHERE municipality = @municipality
    AND (ends_at < @now) = @ended::boolean
    AND strpos(lower(title || ' ' || venue), lower(@search::text)) > 0
ORDER BY CASE WHEN @ended::boolean THEN starts_at END DESC, starts_at, id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: HasCheckedIn :one
SELECT EXISTS (SELECT FROM event_checkins WHERE event_id = @event_id AND profile_id = @profile_id::uuid);

-- name: CreateEventCheckin :exec
INSERT INTO event_checkins (id, event_id, profile_id, method, created_at)
VALUES (@id, @event_id, @profile_id::uuid, @method, @created_at);

-- name: CountEventAttendees :one
SELECT count(*)::integer FROM event_checkins WHERE event_id = $1;

-- name: ListEventAttendees :many
SELECT event_checkins.method, event_checkins.created_at, event_checkins.profile_id,
    coalesce(profiles.nickname, '') AS nickname, coalesce(profiles.participant_number, '') AS participant_number
FROM event_checkins
LEFT JOIN profiles ON profiles.id = event_checkins.profile_id
WHERE event_checkins.event_id = @event_id
    AND (profiles.participant_number = @participant_number::text OR strpos(lower(coalesce(profiles.nickname, '')), lower(@search::text)) > 0)
ORDER BY event_checkins.created_at DESC, event_checkins.id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;
