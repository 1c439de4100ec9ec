-- name: GetMall :one
SELECT * FROM malls WHERE id = $1;

-- name: SaveMall :exec
INSERT INTO malls (id, municipality, name, address, description, opens_at, closes_at, points, radius_m, active)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (id) DO UPDATE SET name = $3, address = $4, description = $5,
    opens_at = $6, closes_at = $7, points = $8, radius_m = $9, active = $10;

-- name: ListActiveMalls :many
SELECT sqlc.embed(malls),
    EXISTS (SELECT FROM mall_members WHERE profile_id = @profile_id AND mall_id = malls.id) AS joined
FROM malls WHERE active
ORDER BY joined DESC, municipality = @municipality DESC, id;

-- name: ListMallUsage :many
SELECT sqlc.embed(malls),
    (SELECT count(*) FROM mall_members WHERE mall_id = malls.id)::int AS member_count,
    (SELECT count(*) FROM walks WHERE mall_id = malls.id AND started_at >= @since)::int AS recent_walk_count
FROM malls WHERE municipality = @municipality
ORDER BY active DESC, id;

-- name: JoinMall :exec
INSERT INTO mall_members (profile_id, mall_id, joined_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: LeaveMall :exec
DELETE FROM mall_members WHERE profile_id = $1 AND mall_id = $2;
