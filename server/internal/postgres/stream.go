package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// ForEachStepCount calls visit with each resident's steps on date. PostgreSQL waits
// while visit does. The query is not generated, because sqlc would collect all rows.
func (tx Tx) ForEachStepCount(ctx context.Context, date time.Time, visit func(profileID uuid.UUID, steps int32) error) error {
	rows, err := tx.Conn.Query(ctx, "SELECT profile_id, steps FROM daily_activity WHERE date = $1", date)
	if err != nil {
		return err
	}
	var profileID uuid.UUID
	var steps int32
	_, err = pgx.ForEachRow(rows, []any{&profileID, &steps}, func() error { return visit(profileID, steps) })
	return err
}
