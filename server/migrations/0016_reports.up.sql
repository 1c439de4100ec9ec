-- A resident's change of municipality. The unspent points move with the resident.
CREATE TABLE municipality_moves (
    id                uuid PRIMARY KEY,
    profile_id        uuid REFERENCES profiles ON DELETE SET NULL,
    moved_on          date NOT NULL,
    from_municipality text NOT NULL REFERENCES municipalities,
    from_district_id  text NOT NULL REFERENCES districts,
    to_municipality   text NOT NULL REFERENCES municipalities,
    points            integer NOT NULL
);

CREATE INDEX municipality_moves_profile_idx ON municipality_moves (profile_id);

-- The rollups behind the console's overview and reports. A job maintains them,
-- and none refers to a resident.

CREATE TABLE report_refresh (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    refreshed_at timestamptz NOT NULL
);

CREATE TABLE report_activity (
    municipality      text NOT NULL,
    month             date NOT NULL,
    district_id       text NOT NULL,
    age_band          integer NOT NULL,
    gender            text NOT NULL,
    participant_count integer NOT NULL,
    new_count         integer NOT NULL,
    active_count      integer NOT NULL,
    -- Active at any time from 1 April to the end of the month.
    year_active_count integer NOT NULL,
    day_count         bigint NOT NULL,
    step_total        bigint NOT NULL,
    PRIMARY KEY (municipality, month, district_id, age_band, gender)
);

-- Confirmed entries, by the date of their confirmation, which never changes.
CREATE TABLE report_points (
    municipality text NOT NULL,
    -- The month of fiscal_year that the entries count in.
    month        date NOT NULL,
    fiscal_year  integer NOT NULL,
    settled_on   date NOT NULL,
    -- A kind of entry, or 'refund', 'moved_in' or 'moved_out'.
    line         text NOT NULL,
    points       bigint NOT NULL,
    PRIMARY KEY (municipality, month, settled_on, line)
);

CREATE INDEX point_entries_settled_idx ON point_entries (settled_at) WHERE status = 'confirmed';

-- What happened to exchanges and gift codes, by the month in which it happened.
CREATE TABLE report_rewards (
    option_id  text NOT NULL,
    month      date NOT NULL,
    event      text NOT NULL,
    item_count bigint NOT NULL,
    units      bigint NOT NULL,
    points     bigint NOT NULL,
    PRIMARY KEY (option_id, month, event)
);
