-- name: GetIdempotencyKey :one
SELECT request_hash, result FROM idempotency_keys WHERE profile_id = @profile_id AND key = @key;

-- name: CreateIdempotencyKey :exec
INSERT INTO idempotency_keys (profile_id, key, request_hash, result)
VALUES (@profile_id, @key, @request_hash, @result);
