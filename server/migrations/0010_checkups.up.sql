-- A row says that a checkup or measurement took place. It holds no results.
CREATE TABLE checkups (
    id           uuid PRIMARY KEY,
    profile_id   uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    municipality text NOT NULL REFERENCES municipalities,
    kind         text NOT NULL CHECK (kind IN ('checkup', 'body_comp')),
    taken_on     date NOT NULL,
    entry_id     uuid NOT NULL REFERENCES point_entries,
    -- Copy of the entry's status, so that the queue and the duplicate check have an index.
    status       text NOT NULL CHECK (status IN ('pending', 'confirmed', 'void')),
    created_at   timestamptz NOT NULL
);

CREATE UNIQUE INDEX checkups_duplicate_idx ON checkups (profile_id, kind, taken_on) WHERE status <> 'void';
CREATE INDEX checkups_profile_idx ON checkups (profile_id);
CREATE INDEX checkups_queue_idx ON checkups (municipality, status, created_at, id);
