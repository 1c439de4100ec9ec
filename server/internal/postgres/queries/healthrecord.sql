-- name: ListHealthRecords :many
SELECT * FROM health_records
WHERE profile_id = @profile_id AND date BETWEEN @from_date AND @to_date
ORDER BY date, sequence_number;

-- name: GetLatestHealthRecord :one
SELECT * FROM health_records
WHERE profile_id = $1
ORDER BY date DESC, sequence_number DESC
LIMIT 1;

-- name: GetHealthRecordWriteState :one
SELECT
    (EXISTS (SELECT FROM health_record_tombstones AS tombstone WHERE tombstone.profile_id = @profile_id AND tombstone.id = @id)
        OR EXISTS (SELECT FROM health_records AS stored WHERE stored.profile_id = @profile_id AND stored.id = @id AND stored.revision >= @revision)
    )::boolean AS is_superseded,
    (SELECT count(*) FROM health_records AS other WHERE other.profile_id = @profile_id AND other.date = @date AND other.id <> @id
    )::integer AS same_date_count;

-- name: UpsertHealthRecord :exec
INSERT INTO health_records (profile_id, id, revision, date, weight_kg, body_fat_pct, muscle_kg, bmi, systolic, diastolic, pulse)
VALUES (@profile_id, @id, @revision, @date, @weight_kg, @body_fat_pct, @muscle_kg, @bmi, @systolic, @diastolic, @pulse)
ON CONFLICT (profile_id, id) DO UPDATE
SET revision = excluded.revision, date = excluded.date, weight_kg = excluded.weight_kg,
    body_fat_pct = excluded.body_fat_pct, muscle_kg = excluded.muscle_kg, bmi = excluded.bmi,
    systolic = excluded.systolic, diastolic = excluded.diastolic, pulse = excluded.pulse;

-- name: DeleteHealthRecord :exec
WITH deleted AS (
    DELETE FROM health_records WHERE health_records.profile_id = @profile_id AND health_records.id = @id
)
INSERT INTO health_record_tombstones (profile_id, id) VALUES (@profile_id, @id)
ON CONFLICT DO NOTHING;

-- name: RefreshLatestWeight :exec
WITH latest AS (
    SELECT weight_kg FROM health_records
    WHERE profile_id = @profile_id AND weight_kg IS NOT NULL
    ORDER BY date DESC, sequence_number DESC
    LIMIT 1
)
UPDATE profiles SET latest_weight_kg = (SELECT weight_kg FROM latest)
WHERE profiles.id = @profile_id AND latest_weight_kg IS DISTINCT FROM (SELECT weight_kg FROM latest);
