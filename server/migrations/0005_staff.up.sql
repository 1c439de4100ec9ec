CREATE TABLE staff (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email         text NOT NULL UNIQUE,
    name          text NOT NULL,
    role          text NOT NULL CHECK (role IN ('operator', 'manager', 'admin')),
    municipality  text REFERENCES municipalities,
    -- NULL until the invitation is accepted.
    password_hash text,
    active        boolean NOT NULL DEFAULT true,
    created_at    timestamptz NOT NULL,
    CHECK ((role = 'admin') = (municipality IS NULL))
);

CREATE TABLE audit_entries (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    created_at   timestamptz NOT NULL,
    staff_id     uuid NOT NULL REFERENCES staff,
    -- NULL for a program-wide action.
    municipality text REFERENCES municipalities,
    action       text NOT NULL,
    target_id    text NOT NULL,
    -- The only column that refers to a resident; account deletion clears it.
    profile_id   uuid REFERENCES profiles ON DELETE SET NULL,
    detail       text NOT NULL
);

CREATE INDEX audit_entries_profile_idx ON audit_entries (profile_id) WHERE profile_id IS NOT NULL;

CREATE FUNCTION reject_audit_entry_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE' OR NEW.profile_id IS NOT NULL
        OR to_jsonb(NEW) - 'profile_id' <> to_jsonb(OLD) - 'profile_id'
    THEN
        RAISE EXCEPTION 'audit entry % is immutable', OLD.id;
    END IF;
    RETURN NEW;
END
$$;

CREATE TRIGGER audit_entries_immutable BEFORE UPDATE OR DELETE ON audit_entries
    FOR EACH ROW EXECUTE FUNCTION reject_audit_entry_rewrite();
