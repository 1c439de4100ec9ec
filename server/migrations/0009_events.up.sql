CREATE TABLE events (
    id             uuid PRIMARY KEY,
    municipality   text NOT NULL REFERENCES municipalities,
    title          text NOT NULL,
    description    text NOT NULL,
    venue          text NOT NULL,
    starts_at      timestamptz NOT NULL,
    ends_at        timestamptz NOT NULL,
    points         integer NOT NULL CHECK (points > 0),
    image_id       uuid REFERENCES images,
    code_mode      text NOT NULL CHECK (code_mode IN ('poster', 'rotating')),
    -- Check-in codes are derived from this value and the server's hash key.
    checkin_secret text NOT NULL,
    cancelled_at   timestamptz,
    created_at     timestamptz NOT NULL,
    CHECK (starts_at < ends_at)
);

CREATE INDEX events_municipality_idx ON events (municipality, ends_at);

CREATE TABLE event_checkins (
    id         uuid PRIMARY KEY,
    event_id   uuid NOT NULL REFERENCES events,
    -- NULL after account deletion: the event keeps its attendance.
    profile_id uuid REFERENCES profiles ON DELETE SET NULL,
    method     text NOT NULL CHECK (method IN ('app', 'desk')),
    created_at timestamptz NOT NULL,
    UNIQUE (profile_id, event_id)
);

CREATE INDEX event_checkins_event_idx ON event_checkins (event_id, created_at, id);
