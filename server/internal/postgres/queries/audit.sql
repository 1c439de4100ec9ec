-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (created_at, staff_id, municipality, action, target_id, profile_id, detail)
VALUES (@created_at, @staff_id, @municipality, @action, @target_id, @profile_id, @detail);
