-- The codes that move an account to another phone. Redemption deletes the row.
CREATE TABLE account_codes (
    profile_id    uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    kind          text NOT NULL CHECK (kind IN ('transfer', 'recovery')),
    code_hash     bytea NOT NULL UNIQUE,
    expires_at    timestamptz,
    -- Wrong birth years since the code was issued or last locked.
    failure_count integer NOT NULL DEFAULT 0,
    locked_until  timestamptz,
    PRIMARY KEY (profile_id, kind),
    CHECK ((kind = 'recovery') = (expires_at IS NULL))
);

-- One row per redemption, for staff who review an exchange.
CREATE TABLE account_transfers (
    id         uuid PRIMARY KEY,
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('transfer', 'recovery')),
    created_at timestamptz NOT NULL
);

CREATE INDEX account_transfers_profile_idx ON account_transfers (profile_id, created_at);
