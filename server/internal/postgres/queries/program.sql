-- name: ListMunicipalitiesWithTerms :many
SELECT DISTINCT ON (code) sqlc.embed(municipalities), sqlc.embed(terms)
FROM municipalities
JOIN terms ON terms.municipality = municipalities.code
ORDER BY code, version DESC;

-- name: ListActiveDistricts :many
SELECT * FROM districts WHERE active ORDER BY position, id;

-- name: GetDistrict :one
SELECT * FROM districts WHERE id = $1;

-- name: GetCurrentTermsVersion :one
SELECT coalesce(max(version), 0)::integer FROM terms WHERE municipality = $1;
