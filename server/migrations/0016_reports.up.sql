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
