-- The bytes are in the file store under the image's ID.
CREATE TABLE images (
    id           uuid PRIMARY KEY,
    content_type text NOT NULL,
    size_bytes   integer NOT NULL,
    created_at   timestamptz NOT NULL
);
