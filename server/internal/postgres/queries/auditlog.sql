-- name: ListAuditEntries :many
SELECT entry.created_at, entry.municipality, entry.action, entry.target_id, entry.detail,
    staff.name AS staff_name, staff.email AS staff_email,
    profiles.id AS profile_id, profiles.participant_number
FROM audit_entries AS entry
JOIN staff ON staff.id = entry.staff_id
-- A resident who has moved is no longer shown to the previous municipality.
LEFT JOIN profiles ON profiles.id = entry.profile_id AND (@is_admin::boolean OR profiles.municipality = @municipality::text)
WHERE (entry.municipality = @municipality::text OR (entry.municipality IS NULL AND @is_admin::boolean))
    AND (sqlc.narg(staff_id)::uuid IS NULL OR entry.staff_id = sqlc.narg(staff_id)::uuid)
    AND (@action::text = '' OR entry.action = @action::text)
    AND (@participant_number::text = '' OR profiles.participant_number = @participant_number::text)
    AND entry.created_at >= coalesce(sqlc.narg(start_time)::timestamptz, '-infinity')
    AND entry.created_at < coalesce(sqlc.narg(end_time)::timestamptz, 'infinity')
ORDER BY entry.created_at DESC, entry.id DESC
LIMIT @row_count::integer OFFSET @row_offset::integer;

-- name: ListAuditedStaff :many
SELECT id, name FROM staff WHERE municipality = @municipality::text OR municipality IS NULL ORDER BY name, id;
