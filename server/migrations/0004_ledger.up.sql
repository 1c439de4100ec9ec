CREATE TABLE point_entries (
    id           uuid PRIMARY KEY,
    -- NULL after account deletion: the entry stays in the municipality's accounts.
    profile_id   uuid REFERENCES profiles ON DELETE SET NULL,
    created_at   timestamptz NOT NULL,
    -- When the entry became confirmed or void.
    settled_at   timestamptz,
    -- The date walked for steps; otherwise the date of the entry or its confirmation.
    occurred_on  date NOT NULL,
    fiscal_year  integer NOT NULL,
    amount       integer NOT NULL,
    municipality text NOT NULL CHECK (municipality IN ('A', 'B')),
    -- A positive exchange entry is a refund. A forfeiture voids the unspent
    -- points of a deleted account.
    kind         text NOT NULL CHECK (kind IN ('steps', 'event', 'checkup', 'body_comp', 'exchange', 'correction', 'forfeiture')),
    status       text NOT NULL CHECK (status IN ('pending', 'confirmed', 'void')),
    ref_id       uuid,
    note         text NOT NULL DEFAULT '',
    CHECK ((status = 'pending') = (settled_at IS NULL))
);

-- Balances are index-only scans.
CREATE INDEX point_entries_profile_idx ON point_entries (profile_id, fiscal_year, occurred_on)
    INCLUDE (amount, status, kind);

CREATE FUNCTION reject_point_entry_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE'
        OR (NEW.amount, NEW.kind) <> (OLD.amount, OLD.kind)
        OR (OLD.status <> 'pending' AND (NEW.status, NEW.fiscal_year) <> (OLD.status, OLD.fiscal_year))
    THEN
        RAISE EXCEPTION 'point entry % is immutable', OLD.id;
    END IF;
    RETURN NEW;
END
$$;

CREATE TRIGGER point_entries_immutable BEFORE UPDATE OR DELETE ON point_entries
    FOR EACH ROW EXECUTE FUNCTION reject_point_entry_rewrite();
