-- name: GetProfileBySessionKey :one
SELECT * FROM profiles WHERE session_key_hash = $1;

-- name: MarkSessionUsed :exec
UPDATE profiles SET session_used = true WHERE id = @id AND auth_uid = @auth_uid;

-- name: IsSessionRevoked :one
SELECT EXISTS (SELECT FROM revoked_sessions WHERE id = $1);
