-- name: CreateImage :exec
INSERT INTO images (id, content_type, size_bytes, created_at) VALUES ($1, $2, $3, $4);

-- name: GetImage :one
SELECT * FROM images WHERE id = $1;
