-- name: ListMunicipalityStatuses :many
SELECT sqlc.embed(municipalities),
    EXISTS (SELECT FROM districts WHERE municipality = code AND active) AS has_district,
    EXISTS (SELECT FROM reward_options WHERE municipality = code AND active) AS has_reward_option,
    EXISTS (SELECT FROM terms WHERE municipality = code) AS has_terms
FROM municipalities
ORDER BY code;

-- name: LockMunicipality :exec
SELECT FROM municipalities WHERE code = $1 FOR NO KEY UPDATE;

-- name: UpdateMunicipality :exec
UPDATE municipalities
SET name = @name, contact_phone = @contact_phone, contact_email = @contact_email, contact_hours = @contact_hours
WHERE code = @code;

-- name: ListDistricts :many
SELECT * FROM districts WHERE municipality = $1 ORDER BY NOT active, position, id;

-- name: CreateDistrict :exec
INSERT INTO districts (id, municipality, name, position)
VALUES (@id, @municipality, @name, (SELECT coalesce(max(position), 0) + 1 FROM districts WHERE municipality = @municipality));

-- name: RenameDistrict :exec
UPDATE districts SET name = @name WHERE id = @id;

-- name: SetDistrictActive :exec
UPDATE districts SET active = @active WHERE id = @id;

-- name: SetDistrictPosition :exec
UPDATE districts SET position = @position WHERE id = @id;

-- name: ListRewardOptions :many
SELECT * FROM reward_options WHERE municipality = $1 ORDER BY NOT active, position, id;

-- name: GetRewardOption :one
SELECT * FROM reward_options WHERE id = $1;

-- name: CreateRewardOption :exec
INSERT INTO reward_options (id, municipality, name, kind, instructions, position)
VALUES (@id, @municipality, @name, @kind, @instructions,
    (SELECT coalesce(max(position), 0) + 1 FROM reward_options WHERE municipality = @municipality));

-- name: UpdateRewardOption :exec
UPDATE reward_options SET name = @name, instructions = @instructions WHERE id = @id;

-- name: SetRewardOptionActive :exec
UPDATE reward_options SET active = @active WHERE id = @id;

-- name: ListTerms :many
SELECT * FROM terms WHERE municipality = $1 ORDER BY version DESC;

-- name: CreateTerms :exec
INSERT INTO terms (municipality, version, body, published_at) VALUES (@municipality, @version, @body, @now);
