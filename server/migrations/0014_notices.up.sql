CREATE TABLE notices (
    id           uuid PRIMARY KEY,
    -- NULL for both municipalities.
    municipality text REFERENCES municipalities,
    title        text NOT NULL,
    body         text NOT NULL,
    -- Stored, so that the list that every app open reads touches no body.
    excerpt      text NOT NULL,
    image_id     uuid REFERENCES images,
    status       text NOT NULL CHECK (status IN ('draft', 'scheduled', 'published', 'withdrawn')),
    -- While the notice is scheduled, the time at which it is due.
    published_at timestamptz,
    updated_at   timestamptz NOT NULL,
    CHECK ((status = 'draft') = (published_at IS NULL))
);

CREATE INDEX notices_published_idx ON notices (published_at, id) WHERE status = 'published';

CREATE TABLE notice_reads (
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    notice_id  uuid NOT NULL REFERENCES notices,
    PRIMARY KEY (profile_id, notice_id)
);

-- A notice's read count is the sum of its shards. Counting notice_reads is too
-- slow for a console page, and one row would make every reader wait for its lock.
CREATE TABLE notice_read_counts (
    notice_id  uuid NOT NULL REFERENCES notices,
    shard      integer NOT NULL,
    read_count integer NOT NULL,
    PRIMARY KEY (notice_id, shard)
);

CREATE TABLE push_tokens (
    profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    token      text NOT NULL,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android'))
);
