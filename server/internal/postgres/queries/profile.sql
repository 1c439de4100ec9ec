-- name: GetProfile :one
SELECT * FROM profiles WHERE id = $1;

-- name: GetProfileByParticipantNumber :one
SELECT * FROM profiles WHERE participant_number = $1;

-- name: GetResidence :one
SELECT municipalities.name AS municipality_name, districts.name AS district_name, step_resend_requested_at
FROM districts
JOIN municipalities ON municipalities.code = districts.municipality
WHERE districts.id = $1;

-- name: CreateProfile :one
INSERT INTO profiles (
    session_key_hash, participant_number, nickname, birth_year, gender, municipality, district_id,
    height_cm, terms_municipality, terms_version, terms_accepted_at, created_at
) VALUES (
    @session_key_hash, @participant_number, @nickname, @birth_year, @gender, @municipality, @district_id,
    @height_cm, @municipality, @terms_version, @now, @now
)
ON CONFLICT DO NOTHING
RETURNING *;

-- name: UpdateProfile :one
UPDATE profiles
SET nickname = @nickname, birth_year = @birth_year, gender = @gender, district_id = @district_id,
    height_cm = @height_cm
WHERE id = @id
RETURNING *;
