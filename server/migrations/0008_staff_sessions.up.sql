CREATE TABLE staff_sessions (
    token_hash   bytea PRIMARY KEY,
    staff_id     uuid NOT NULL REFERENCES staff,
    created_at   timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL
);

CREATE INDEX staff_sessions_staff_idx ON staff_sessions (staff_id);

-- A link that sets a password, and the queue of its mail. The token is created
-- when the mail is sent, so it is never stored in clear.
CREATE TABLE staff_links (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    staff_id   uuid NOT NULL REFERENCES staff,
    token_hash bytea UNIQUE,
    -- Time of the next delivery attempt; NULL once delivered.
    send_at    timestamptz,
    expires_at timestamptz NOT NULL
);

CREATE TABLE staff_digests (
    staff_id  uuid PRIMARY KEY REFERENCES staff,
    enabled   boolean NOT NULL DEFAULT true,
    -- The last date whose digest was sent or had nothing to report.
    last_date date
);

CREATE INDEX audit_entries_time_idx ON audit_entries (created_at, id);
CREATE INDEX audit_entries_staff_idx ON audit_entries (staff_id, created_at, id);
CREATE INDEX audit_entries_action_idx ON audit_entries (action, created_at, id);
