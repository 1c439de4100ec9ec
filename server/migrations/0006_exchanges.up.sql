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
CREATE INDEX exchanges_queue_idx ON exchanges (status, created_at);

CREATE TABLE gift_codes (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    option_id   text NOT NULL REFERENCES reward_options,
    ciphertext  bytea NOT NULL,
    code_hash   bytea NOT NULL UNIQUE,
    batch_name  text NOT NULL,
    expires_on  date,
    created_at  timestamptz NOT NULL,
    -- NULL while the code is in stock.
    exchange_id uuid REFERENCES exchanges,
    issued_at   timestamptz,
    -- Set when the code is withdrawn as faulty.
    replaced_at timestamptz
);

CREATE INDEX gift_codes_exchange_idx ON gift_codes (exchange_id) WHERE exchange_id IS NOT NULL;
