package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// maxPauseRatio lets a job finish on a server that stays overloaded.
const maxPauseRatio = 10

// Pacer throttles a long job in favor of requests. The job runs at full speed on an
// idle server, and the more connections are in use, the longer it pauses.
type Pacer struct {
	pool               *pgxpool.Pool
	ownConnectionCount int32
	resumedAt          time.Time
}

// NewPacer returns a Pacer for a job that pauses between its transactions.
func (d *Database) NewPacer() *Pacer {
	return &Pacer{pool: d.Pool, resumedAt: time.Now()}
}

// NewTxPacer returns a Pacer for a job that pauses inside a transaction, and so holds a connection itself.
func (d *Database) NewTxPacer() *Pacer {
	return &Pacer{pool: d.Pool, ownConnectionCount: 1, resumedAt: time.Now()}
}

// Pause waits for the time that ComputePause gives the work since the last pause.
func (p *Pacer) Pause(ctx context.Context) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(p.ComputePause(time.Since(p.resumedAt))):
		p.resumedAt = time.Now()
		return nil
	}
}

// ComputePause returns workTime for each connection that others are using now.
func (p *Pacer) ComputePause(workTime time.Duration) time.Duration {
	otherConnectionCount := p.pool.Stat().AcquiredConns() - p.ownConnectionCount
	return workTime * time.Duration(min(otherConnectionCount, maxPauseRatio))
}
