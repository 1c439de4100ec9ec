-- name: CountAttempt :one
INSERT INTO rate_limits AS stored (key, attempt_count, expires_at)
VALUES (@key, 1, @expires_at)
ON CONFLICT (key) DO UPDATE
SET attempt_count = CASE WHEN stored.expires_at <= @now::timestamptz THEN 1 ELSE stored.attempt_count + 1 END,
    expires_at = CASE WHEN stored.expires_at <= @now::timestamptz THEN excluded.expires_at ELSE stored.expires_at END
RETURNING attempt_count, expires_at;

-- name: UncountAttempt :exec
UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key = $1 AND attempt_count > 0;

-- name: DeleteExpiredRateLimits :exec
DELETE FROM rate_limits WHERE expires_at <= $1;
