CREATE TABLE daily_activity (
    profile_id     uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    updated_at     timestamptz NOT NULL,
    kcal           double precision NOT NULL,
    date           date NOT NULL,
    steps          integer NOT NULL,
    distance_m     integer NOT NULL,
    -- The award job moves earned_points - awarded_points into the ledger.
    earned_points  integer NOT NULL,
    awarded_points integer NOT NULL DEFAULT 0,
    source         text NOT NULL CHECK (source IN ('health', 'pedometer')),
    PRIMARY KEY (profile_id, date)
) WITH (fillfactor = 90);

CREATE INDEX daily_activity_date_idx ON daily_activity (date);

-- No index mentions steps, so an upload that earns no new point is a heap-only
-- update.
CREATE INDEX daily_activity_unawarded_idx ON daily_activity (date, profile_id)
    WHERE earned_points > awarded_points;
