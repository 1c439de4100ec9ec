-- name: ListNewestParticipants :many
SELECT * FROM profiles
WHERE municipality = @municipality
ORDER BY created_at DESC, id DESC
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: ListSuspendedParticipants :many
SELECT * FROM profiles
WHERE suspended_at IS NOT NULL AND municipality = @municipality
ORDER BY created_at DESC, id DESC
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: ListParticipantsByNicknamePrefix :many
-- A range, unlike LIKE with a parameter, uses profiles_nickname_search_idx in every plan.
SELECT * FROM profiles
WHERE lower(normalize(nickname, NFKC)) COLLATE "C" >= lower(@prefix::text)
    AND lower(normalize(nickname, NFKC)) COLLATE "C" < lower(@prefix::text) || chr(1114111)
    AND municipality = @municipality
ORDER BY lower(normalize(nickname, NFKC)) COLLATE "C", id
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: ListParticipantDistricts :many
SELECT * FROM districts ORDER BY position, id;

-- name: ListParticipantEntries :many
SELECT id, occurred_on, fiscal_year, kind, amount, status, note, ref_id FROM point_entries
WHERE profile_id = @profile_id::uuid
ORDER BY fiscal_year DESC, occurred_on DESC, created_at DESC, id DESC
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: SetParticipantSuspension :exec
UPDATE profiles SET suspended_at = @suspended_at WHERE id = @id;

-- name: SetParticipantResidence :exec
UPDATE profiles SET municipality = @municipality, district_id = @district_id WHERE id = @id;

-- name: SetParticipantNickname :exec
UPDATE profiles SET nickname = @nickname WHERE id = @id;
