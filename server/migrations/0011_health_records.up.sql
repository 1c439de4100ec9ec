-- The phone chooses the ID. It is unique per profile, so no request can reach
-- or detect another resident's record.
CREATE TABLE health_records (
    profile_id      uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id              uuid NOT NULL,
    -- Orders the records of one date.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    revision        bigint NOT NULL,
    weight_kg       double precision,
    body_fat_pct    double precision,
    muscle_kg       double precision,
    bmi             double precision,
    date            date NOT NULL,
    systolic        integer,
    diastolic       integer,
    pulse           integer,
    PRIMARY KEY (profile_id, id)
);

CREATE INDEX health_records_date_idx ON health_records (profile_id, date, sequence_number);

-- Keeps a late request from restoring a deleted record. It holds no measurement.
CREATE TABLE health_record_tombstones (
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id         uuid NOT NULL,
    PRIMARY KEY (profile_id, id)
);
