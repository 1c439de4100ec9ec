-- A jsonb text column holds {"ja": "...", "en": "..."}.
CREATE TABLE municipalities (
    code          text PRIMARY KEY CHECK (code IN ('A', 'B')),
    name          jsonb NOT NULL DEFAULT '{"ja": "", "en": ""}',
    contact_phone text NOT NULL DEFAULT '',
    contact_email text NOT NULL DEFAULT '',
    contact_hours jsonb NOT NULL DEFAULT '{"ja": "", "en": ""}'
);

INSERT INTO municipalities (code) VALUES ('A'), ('B');

CREATE TABLE districts (
    id           text PRIMARY KEY,
    municipality text NOT NULL REFERENCES municipalities,
    name         jsonb NOT NULL,
    position     integer NOT NULL,
    active       boolean NOT NULL DEFAULT true,
    UNIQUE (id, municipality)
);

CREATE TABLE terms (
    municipality text NOT NULL REFERENCES municipalities,
    version      integer NOT NULL,
    body         jsonb NOT NULL,
    published_at timestamptz NOT NULL,
    PRIMARY KEY (municipality, version)
);

CREATE TABLE reward_options (
    id              text PRIMARY KEY,
    municipality    text NOT NULL REFERENCES municipalities,
    name            jsonb NOT NULL,
    kind            text NOT NULL CHECK (kind IN ('gift_code', 'voucher')),
    instructions    jsonb NOT NULL,
    points_per_unit integer NOT NULL DEFAULT 500 CHECK (points_per_unit > 0),
    position        integer NOT NULL,
    active          boolean NOT NULL DEFAULT true
);
