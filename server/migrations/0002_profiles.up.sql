CREATE TABLE profiles (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- ID of the only valid session.
    auth_uid           uuid NOT NULL DEFAULT gen_random_uuid(),
    -- Keyed hash of the idempotency key that created the session. The key
    -- replays the session until session_used is set.
    session_key_hash   bytea NOT NULL UNIQUE,
    session_used       boolean NOT NULL DEFAULT false,
    participant_number text NOT NULL UNIQUE,
    nickname           text NOT NULL,
    birth_year         integer NOT NULL,
    gender             text NOT NULL CHECK (gender IN ('female', 'male', 'other', 'unanswered')),
    municipality       text NOT NULL,
    district_id        text NOT NULL,
    height_cm          double precision NOT NULL,
    -- Copy of the newest health record's weight, so that an activity upload
    -- needs no second read.
    latest_weight_kg   double precision,
    -- The accepted terms. terms_municipality stays when a resident moves.
    terms_municipality text NOT NULL,
    terms_version      integer NOT NULL,
    terms_accepted_at  timestamptz NOT NULL,
    suspended_at       timestamptz,
    created_at         timestamptz NOT NULL,
    FOREIGN KEY (district_id, municipality) REFERENCES districts (id, municipality),
    FOREIGN KEY (terms_municipality, terms_version) REFERENCES terms
) WITH (fillfactor = 90);

-- Only a session listed here is reported as revoked. A session that the
-- database does not know may come from a wrong or restored database, and the
-- phone must keep its token.
CREATE TABLE revoked_sessions (
    id         uuid PRIMARY KEY,
    revoked_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    profile_id   uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    key          uuid NOT NULL,
    request_hash bytea NOT NULL,
    result       jsonb NOT NULL,
    PRIMARY KEY (profile_id, key)
);

CREATE TABLE rate_limits (
    key           bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
