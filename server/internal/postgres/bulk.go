package postgres

import (
	"context"
	"fmt"
)

// InBulkTx is InTx for a job that aggregates all residents. While another
// transaction of jobName is open, on any replica, it returns without calling run.
func (d *Database) InBulkTx(ctx context.Context, jobName string, run func(tx Tx) error) error {
	return d.InTx(ctx, func(tx Tx) error {
		isLocked, err := tx.TryLockJob(ctx, jobName)
		if err != nil {
			return fmt.Errorf("lock job %s: %w", jobName, err)
		}
		if !isLocked {
			return nil
		}
		if err := tx.TuneForBulkAggregation(ctx); err != nil {
			return fmt.Errorf("tune transaction of job %s: %w", jobName, err)
		}
		return run(tx)
	})
}
