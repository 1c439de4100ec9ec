-- The ranking snapshot. One transaction rewrites all four tables. Values are
-- packed into arrays, because writing a row per resident takes longer than
-- summing their steps. The profile IDs therefore have no foreign key: a read
-- looks them up in profiles, and account deletion overwrites them.

CREATE TABLE ranking_snapshot (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    taken_at     timestamptz NOT NULL
);

-- Every resident's totals in buckets by a hash of the profile ID.
CREATE TABLE ranking_totals (
    bucket      integer PRIMARY KEY,
    profile_ids uuid[] NOT NULL,
    today_steps integer[] NOT NULL,
    week_steps  integer[] NOT NULL,
    month_steps integer[] NOT NULL
) WITH (toast_tuple_target = 8160);

-- The top of one group, such as period 'week' and group_key 'age_band:60', best first.
CREATE TABLE ranking_groups (
    period            text NOT NULL,
    group_key         text NOT NULL,
    participant_count integer NOT NULL,
    leader_ids        uuid[] NOT NULL,
    leader_steps      integer[] NOT NULL,
    PRIMARY KEY (period, group_key)
) WITH (toast_tuple_target = 8160);

-- Every total of one group in descending order, split into chunks. A rank is the
-- position of the first occurrence of a total, so it takes one index lookup.
CREATE TABLE ranking_positions (
    period         text NOT NULL,
    group_key      text NOT NULL,
    first_position integer NOT NULL,
    min_steps      integer NOT NULL,
    steps          integer[] NOT NULL
);

CREATE UNIQUE INDEX ranking_positions_lookup_idx ON ranking_positions (period, group_key, min_steps DESC, first_position);

-- A ranking read looks up the current nickname of each leader. With this index it
-- touches no profile row, which keeps the pages of all groups' leaders in the cache.
CREATE INDEX profiles_leader_idx ON profiles (id) INCLUDE (nickname) WHERE suspended_at IS NULL;
