package mall

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// usageDays is the period of ListUsage's walk count.
const usageDays = 30

// ListUsage returns the malls of municipality, with member and walk counts.
func (s *Service) ListUsage(ctx context.Context, actor audit.Actor, municipality string) ([]db.ListMallUsageRow, error) {
	if err := actor.Authorize(municipality); err != nil {
		return nil, err
	}
	malls, err := s.database.ListMallUsage(ctx, db.ListMallUsageParams{
		Municipality: municipality, Since: s.clock.Now().AddDate(0, 0, -usageDays),
	})
	if err != nil {
		return nil, fmt.Errorf("list mall usage: %w", err)
	}
	return malls, nil
}

// Get returns a mall that actor manages.
func (s *Service) Get(ctx context.Context, actor audit.Actor, mallID uuid.UUID) (db.Mall, error) {
	mall, err := getMall(ctx, s.database.Queries, mallID)
	if err != nil {
		return db.Mall{}, err
	}
	if err := actor.Authorize(mall.Municipality); err != nil {
		return db.Mall{}, err
	}
	return mall, nil
}

// Create adds a mall to municipality and returns its ID.
func (s *Service) Create(ctx context.Context, actor audit.Actor, municipality string, fields Fields) (uuid.UUID, error) {
	if err := actor.Authorize(municipality); err != nil {
		return uuid.Nil, err
	}
	mall := db.Mall{ID: postgres.NewID(), Municipality: municipality}
	return mall.ID, s.save(ctx, actor, "mall.create", mall, fields)
}

// Update replaces the fields of a mall.
func (s *Service) Update(ctx context.Context, actor audit.Actor, mallID uuid.UUID, fields Fields) error {
	mall, err := s.Get(ctx, actor, mallID)
	if err != nil {
		return err
	}
	return s.save(ctx, actor, "mall.update", mall, fields)
}

func (s *Service) save(ctx context.Context, actor audit.Actor, action string, mall db.Mall, fields Fields) error {
	if err := fields.applyTo(&mall); err != nil {
		return err
	}
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		if err := tx.SaveMall(ctx, db.SaveMallParams(mall)); err != nil {
			return fmt.Errorf("save mall: %w", err)
		}
		entry := audit.Entry{Action: action, Municipality: mall.Municipality, TargetID: mall.ID.String(), Detail: mall.Name.In("ja")}
		if err := audit.Record(ctx, tx, actor, s.clock.Now(), entry); err != nil {
			return err
		}
		return notify.Publish(ctx, tx, notify.Message{Type: notify.MallsChanged})
	})
}
