-- name: ListStock :many
SELECT sqlc.embed(reward_options),
    (SELECT count(*) FROM gift_codes
        WHERE option_id = reward_options.id AND exchange_id IS NULL AND withdrawn_at IS NULL
            AND coalesce(expires_on, 'infinity') >= @min_expires_on::date)::integer AS available_count,
    (SELECT coalesce(sum(units), 0) FROM exchanges
        WHERE status = 'requested' AND option_id = reward_options.id)::integer AS waiting_units,
    EXISTS (SELECT FROM gift_code_batches WHERE option_id = reward_options.id) AS has_batch
FROM reward_options
WHERE @municipality::text IN ('', reward_options.municipality)
ORDER BY reward_options.municipality, reward_options.position, reward_options.id;

-- name: IssueStockCodes :execrows
WITH selected AS MATERIALIZED (
    SELECT id FROM gift_codes AS stock
    WHERE stock.option_id = @option_id AND stock.exchange_id IS NULL AND stock.withdrawn_at IS NULL
        AND coalesce(stock.expires_on, 'infinity') >= @min_expires_on::date
    ORDER BY coalesce(stock.expires_on, 'infinity'), stock.id
    LIMIT @code_count::integer
    FOR UPDATE SKIP LOCKED
)
UPDATE gift_codes SET exchange_id = @exchange_id::uuid, issued_at = @now::timestamptz
FROM selected WHERE gift_codes.id = selected.id;

-- name: IssueTypedCode :execrows
-- A typed code that is usable stock of the same option leaves the stock; any other known code is refused.
INSERT INTO gift_codes AS stored (id, option_id, ciphertext, code_hash, expires_on, exchange_id, issued_at)
VALUES (@id, @option_id, @ciphertext, @code_hash, @expires_on, @exchange_id::uuid, @now::timestamptz)
ON CONFLICT (code_hash) DO UPDATE SET exchange_id = excluded.exchange_id, issued_at = excluded.issued_at
WHERE stored.option_id = excluded.option_id AND stored.exchange_id IS NULL AND stored.withdrawn_at IS NULL
    AND coalesce(stored.expires_on, 'infinity') >= @min_expires_on::date;

-- name: ListIssuedCodes :many
SELECT * FROM gift_codes WHERE exchange_id = @exchange_id::uuid AND withdrawn_at IS NULL ORDER BY issued_at, id;

-- name: WithdrawIssuedCode :execrows
UPDATE gift_codes SET withdrawn_at = @now::timestamptz
WHERE id = @id AND exchange_id = @exchange_id::uuid AND withdrawn_at IS NULL;

-- name: ListKnownCodeIndexes :many
SELECT (array_index - 1)::integer
FROM unnest(@code_hashes::bytea[]) WITH ORDINALITY AS candidate (hash, array_index)
WHERE EXISTS (SELECT FROM gift_codes WHERE gift_codes.code_hash = candidate.hash)
ORDER BY 1;

-- name: CreateGiftCodeBatch :exec
INSERT INTO gift_code_batches (id, option_id, name, code_count, created_at)
VALUES (@id, @option_id, @name, @code_count, @now);

-- name: CreateStockCodes :copyfrom
INSERT INTO gift_codes (id, option_id, batch_id, ciphertext, code_hash, expires_on) VALUES ($1, $2, $3, $4, $5, $6);

-- name: GetGiftCodeBatch :one
SELECT gift_code_batches.name, reward_options.municipality
FROM gift_code_batches JOIN reward_options ON reward_options.id = gift_code_batches.option_id
WHERE gift_code_batches.id = $1;

-- name: ListGiftCodeBatches :many
SELECT sqlc.embed(gift_code_batches), reward_options.name AS option_name, stock.available_count, stock.expired_count
FROM gift_code_batches
JOIN reward_options ON reward_options.id = gift_code_batches.option_id
CROSS JOIN LATERAL (
    SELECT count(*) FILTER (WHERE coalesce(expires_on, 'infinity') >= @min_expires_on::date)::integer AS available_count,
        count(*) FILTER (WHERE expires_on < @min_expires_on::date)::integer AS expired_count
    FROM gift_codes WHERE batch_id = gift_code_batches.id AND exchange_id IS NULL AND withdrawn_at IS NULL
) AS stock
WHERE @municipality::text IN ('', reward_options.municipality)
ORDER BY gift_code_batches.id DESC
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: WithdrawBatchStock :execrows
UPDATE gift_codes SET withdrawn_at = @now::timestamptz
WHERE batch_id = @batch_id::uuid AND exchange_id IS NULL AND withdrawn_at IS NULL;

-- name: ListCodesOfOtherKeys :many
SELECT id, ciphertext, code_hash FROM gift_codes
WHERE id > @after_id AND position(@key_id::bytea IN ciphertext) <> 1
ORDER BY id
LIMIT @row_count::integer;

-- name: UpdateCodeCiphertext :exec
UPDATE gift_codes SET ciphertext = @ciphertext WHERE id = @id;
