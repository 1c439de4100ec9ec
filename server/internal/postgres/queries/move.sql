-- name: HasUnsettledPoints :one
SELECT (
    EXISTS (SELECT FROM point_entries WHERE point_entries.profile_id = @profile_id::uuid AND point_entries.status = 'pending')
    OR EXISTS (SELECT FROM exchanges WHERE exchanges.profile_id = @profile_id::uuid AND exchanges.status = 'requested')
)::boolean;

-- name: CreateMunicipalityMove :exec
INSERT INTO municipality_moves (id, profile_id, moved_on, from_municipality, from_district_id, to_municipality, points)
VALUES (@id, @profile_id::uuid, @moved_on, @from_municipality, @from_district_id, @to_municipality, @points);
