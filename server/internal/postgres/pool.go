// Package postgres opens the database, migrates it and runs transactions.
package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"sanpoint.app/server/internal/postgres/db"
)

const defaultConnectTimeout = 5 * time.Second

// Database runs the generated queries on a connection pool, each in its own transaction.
type Database struct {
	*db.Queries
	Pool *pgxpool.Pool
}

// Tx runs the generated queries in one transaction.
type Tx struct {
	*db.Queries
	Conn pgx.Tx
}

// Open returns a Database for databaseURL. Connections are made on demand.
func Open(ctx context.Context, databaseURL string, maxConnections int32) (*Database, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.MaxConns = maxConnections
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	config.AfterConnect = func(ctx context.Context, connection *pgx.Conn) error {
		registerUUID(connection.TypeMap())
		// On a table without statistics, JIT compilation adds tens of milliseconds to a simple read.
		_, err := connection.Exec(ctx, "SET jit = off")
		return err
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &Database{Queries: db.New(pool), Pool: pool}, nil
}

// InTx calls run in a transaction, which commits when run returns nil. run must
// use only tx: waiting for a second connection can exhaust the pool.
func (d *Database) InTx(ctx context.Context, run func(tx Tx) error) error {
	// A read after a row lock must see what the previous holder committed. Under a
	// database default of repeatable read it would not, and a balance could be spent twice.
	options := pgx.TxOptions{IsoLevel: pgx.ReadCommitted}
	return pgx.BeginTxFunc(ctx, d.Pool, options, func(conn pgx.Tx) error {
		return run(Tx{Queries: db.New(conn), Conn: conn})
	})
}
