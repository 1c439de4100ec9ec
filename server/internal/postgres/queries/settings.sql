-- name: ListMunicipalityStatuses :many
SELECT sqlc.embed(municipalities),
    EXISTS (SELECT FROM districts WHERE municipality = code AND active) AS has_district,
    EXISTS (SELECT FROM reward_options WHERE municipality = code AND active) AS has_reward_option,
    EXISTS (SELECT FROM terms WHERE municipality = code) AS has_terms
FROM municipalities
ORDER BY code;
