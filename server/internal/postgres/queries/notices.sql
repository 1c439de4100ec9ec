-- name: CreateNotice :exec
INSERT INTO notices (id, municipality, title, body, excerpt, image_id, status, updated_at)
VALUES (@id, @municipality, @title, @body, @excerpt, @image_id, 'draft', @now);

-- name: LockNotice :one
SELECT * FROM notices WHERE id = $1 FOR NO KEY UPDATE;

-- name: UpdateNotice :exec
UPDATE notices
SET municipality = @municipality, title = @title, body = @body, excerpt = @excerpt, image_id = @image_id,
    status = @status, published_at = @published_at, updated_at = @updated_at
WHERE id = @id;

-- name: DeleteNotice :exec
DELETE FROM notices WHERE id = $1;

-- name: PublishDueNotices :many
UPDATE notices SET status = 'published', published_at = @now::timestamptz, updated_at = @now
WHERE status = 'scheduled' AND published_at <= @now
RETURNING *;

-- An empty municipality matches both. Only an admin sees an unpublished program-wide notice.
-- name: ListNoticesForStaff :many
SELECT sqlc.embed(notices),
    (SELECT coalesce(sum(read_count), 0) FROM notice_read_counts WHERE notice_id = notices.id)::integer AS read_count
FROM notices
WHERE (@municipality::text IN ('', municipality) OR (municipality IS NULL AND (status = 'published' OR @is_admin::boolean)))
    AND @status::text IN ('', status)
    AND strpos(lower(title || ' ' || body), lower(@search::text)) > 0
    AND (sqlc.narg(id)::uuid IS NULL OR id = sqlc.narg(id))
ORDER BY published_at DESC NULLS FIRST, id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- The LIMIT is notice.PageSize + 1. As a parameter it would make PostgreSQL plan every execution.
-- name: ListPublishedNotices :many
WITH unread AS MATERIALIZED (
    SELECT ARRAY(
        SELECT recent.id FROM notices AS recent
        WHERE recent.status = 'published' AND recent.published_at >= @unread_since::timestamptz
            AND coalesce(recent.municipality = @municipality::text, true)
            AND recent.id <> ALL (ARRAY(SELECT notice_id FROM notice_reads WHERE profile_id = @profile_id))
    ) AS ids
)
SELECT notices.id, title, excerpt, published_at,
    (notices.id <> ALL (unread.ids))::boolean AS is_read, cardinality(unread.ids)::integer AS unread_count
FROM notices, unread
WHERE notices.status = 'published' AND coalesce(notices.municipality = @municipality::text, true)
    AND (sqlc.narg(after_id)::uuid IS NULL
        OR (notices.published_at, notices.id) < (SELECT last.published_at, last.id FROM notices AS last WHERE last.id = sqlc.narg(after_id)))
ORDER BY notices.published_at DESC, notices.id DESC
LIMIT 21;

-- name: GetPublishedNotice :one
SELECT sqlc.embed(notices),
    (notices.published_at < @unread_since::timestamptz
        OR EXISTS (SELECT FROM notice_reads WHERE profile_id = @profile_id AND notice_id = notices.id))::boolean AS is_read
FROM notices
WHERE id = @id AND status = 'published' AND coalesce(municipality = @municipality::text, true);

-- name: MarkNoticeRead :exec
WITH first_read AS (
    INSERT INTO notice_reads (profile_id, notice_id)
    SELECT profiles.id, notices.id
    FROM profiles, notices
    WHERE profiles.id = @profile_id AND notices.id = @notice_id
        AND notices.status IN ('published', 'withdrawn') AND coalesce(notices.municipality = profiles.municipality, true)
    FOR KEY SHARE OF profiles
    ON CONFLICT DO NOTHING
    RETURNING notice_id
)
INSERT INTO notice_read_counts (notice_id, shard, read_count)
SELECT first_read.notice_id, @shard, 1 FROM first_read
ON CONFLICT (notice_id, shard) DO UPDATE SET read_count = notice_read_counts.read_count + 1;

-- name: UpsertPushToken :exec
INSERT INTO push_tokens (profile_id, token, platform)
SELECT id, @token, @platform FROM profiles WHERE id = @profile_id FOR KEY SHARE
ON CONFLICT (profile_id) DO UPDATE SET token = excluded.token, platform = excluded.platform;
