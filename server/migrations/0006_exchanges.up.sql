CREATE TABLE exchanges (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    profile_id       uuid REFERENCES profiles ON DELETE SET NULL,
    municipality     text NOT NULL REFERENCES municipalities,
    option_id        text NOT NULL REFERENCES reward_options,
    fiscal_year      integer NOT NULL,
    units            integer NOT NULL CHECK (units > 0),
    points           integer NOT NULL CHECK (points > 0),
    -- cancelled: the account was deleted while the exchange was open.
    status           text NOT NULL CHECK (status IN ('requested', 'fulfilled', 'rejected', 'cancelled')),
    rejection_reason text,
    created_at       timestamptz NOT NULL,
    resolved_at      timestamptz
);

CREATE INDEX exchanges_profile_idx ON exchanges (profile_id, created_at);
CREATE INDEX exchanges_queue_idx ON exchanges (status, created_at, id) INCLUDE (municipality, option_id, units);

CREATE TABLE gift_code_batches (
    id         uuid PRIMARY KEY,
    option_id  text NOT NULL REFERENCES reward_options,
    name       text NOT NULL,
    code_count integer NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE gift_codes (
    id           uuid PRIMARY KEY,
    option_id    text NOT NULL REFERENCES reward_options,
    -- NULL for a code that was typed at fulfilment.
    batch_id     uuid REFERENCES gift_code_batches,
    -- The ciphertext starts with the ID of its encryption key.
    ciphertext   bytea NOT NULL,
    code_hash    bytea NOT NULL UNIQUE,
    expires_on   date,
    exchange_id  uuid REFERENCES exchanges,
    issued_at    timestamptz,
    -- Set when an issued code is replaced, or a batch is taken out of stock.
    -- The row stays, so that its hash keeps the code from coming back.
    withdrawn_at timestamptz,
    CHECK ((exchange_id IS NULL) = (issued_at IS NULL))
);

CREATE INDEX gift_codes_exchange_idx ON gift_codes (exchange_id) WHERE exchange_id IS NOT NULL;
CREATE INDEX gift_codes_stock_idx ON gift_codes (option_id, coalesce(expires_on, 'infinity'), id)
    WHERE exchange_id IS NULL AND withdrawn_at IS NULL;
CREATE INDEX gift_codes_batch_stock_idx ON gift_codes (batch_id) INCLUDE (expires_on)
    WHERE exchange_id IS NULL AND withdrawn_at IS NULL;

-- The console's participant list: by nickname prefix, newest first, and suspended only.
CREATE INDEX profiles_nickname_search_idx ON profiles (municipality, (lower(normalize(nickname, NFKC)) COLLATE "C"), id);
CREATE INDEX profiles_newest_idx ON profiles (municipality, created_at, id);
CREATE INDEX profiles_suspended_idx ON profiles (municipality, created_at, id) WHERE suspended_at IS NOT NULL;
