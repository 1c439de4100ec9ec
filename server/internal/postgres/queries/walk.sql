-- name: CreateWalk :exec
INSERT INTO walks (profile_id, id, kind, mall_id, started_at, ended_at, duration_s, distance_m, steps, path, gap_indexes)
SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11
WHERE NOT EXISTS (SELECT FROM deleted_walks d WHERE d.profile_id = $1 AND d.id = $2)
ON CONFLICT DO NOTHING;

-- name: GetWalk :one
SELECT * FROM walks WHERE profile_id = $1 AND id = $2;

-- name: ListWalks :many
SELECT id, kind, mall_id, started_at, ended_at, duration_s, distance_m, steps FROM walks
WHERE profile_id = @profile_id AND (started_at, id) < (@before_started_at::timestamptz, @before_id::uuid)
ORDER BY started_at DESC, id DESC
LIMIT @row_count::int;

-- name: DeleteWalk :exec
WITH deleted AS (DELETE FROM walks WHERE profile_id = $1 AND id = $2)
INSERT INTO deleted_walks (profile_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING;
