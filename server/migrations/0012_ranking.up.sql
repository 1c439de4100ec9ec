-- The ranking snapshot. One transaction rebuilds all four tables.

CREATE TABLE ranking_snapshot (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    taken_at     timestamptz NOT NULL
);

-- A rebuild writes only the rows that changed. The free space keeps those
-- updates heap-only.
CREATE TABLE ranking_totals (
    profile_id   uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    today_steps  integer NOT NULL,
    week_steps   integer NOT NULL,
    month_steps  integer NOT NULL,
    age_band     integer NOT NULL,
    gender       text NOT NULL,
    municipality text NOT NULL,
    district_id  text NOT NULL
) WITH (fillfactor = 50);

-- One list, such as period 'week' and group_key 'age_band:60'.
CREATE TABLE ranking_groups (
    period            text NOT NULL,
    group_key         text NOT NULL,
    participant_count integer NOT NULL,
    -- Best first. A read looks each ID up in profiles, so a deletion, a
    -- suspension or a new nickname needs no write here. The ID of a deleted
    -- profile refers to nothing and is gone after the next rebuild.
    leader_ids        uuid[] NOT NULL,
    leader_steps      integer[] NOT NULL,
    PRIMARY KEY (period, group_key)
);

-- Every total of a group in descending order, split into chunks. A rank is the
-- position of the first occurrence of a total, so it takes one index lookup.
CREATE TABLE ranking_chunks (
    period         text NOT NULL,
    group_key      text NOT NULL,
    first_position integer NOT NULL,
    min_steps      integer NOT NULL,
    steps          integer[] NOT NULL
);

CREATE UNIQUE INDEX ranking_chunks_lookup_idx ON ranking_chunks (period, group_key, min_steps DESC, first_position);
