package notice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Publish shows a draft or scheduled notice to its audience now.
func (s *Service) Publish(ctx context.Context, actor audit.Actor, id uuid.UUID) error {
	return s.applyChange(ctx, actor, id, change{
		action:       "notice.publish",
		fromStatuses: []string{StatusDraft, StatusScheduled},
		apply: func(notice *db.Notice) error {
			notice.Status, notice.PublishedAt = StatusPublished, &notice.UpdatedAt
			return nil
		},
	})
}

// Schedule makes PublishDue publish a notice at publishAt, which is in the next year.
func (s *Service) Schedule(ctx context.Context, actor audit.Actor, id uuid.UUID, publishAt time.Time) error {
	return s.applyChange(ctx, actor, id, change{
		action:       "notice.schedule",
		fromStatuses: []string{StatusDraft, StatusScheduled},
		apply: func(notice *db.Notice) error {
			if now := notice.UpdatedAt; !publishAt.After(now) || publishAt.After(now.AddDate(1, 0, 0)) {
				return problem.InvalidField("publishAt", problem.OutOfRange, "publishAt must be in the future, by at most one year")
			}
			notice.Status, notice.PublishedAt = StatusScheduled, &publishAt
			return nil
		},
	})
}

// Unschedule turns a scheduled notice back into a draft.
func (s *Service) Unschedule(ctx context.Context, actor audit.Actor, id uuid.UUID) error {
	return s.applyChange(ctx, actor, id, change{
		action:       "notice.unschedule",
		fromStatuses: []string{StatusScheduled},
		apply: func(notice *db.Notice) error {
			notice.Status, notice.PublishedAt = StatusDraft, nil
			return nil
		},
	})
}

// Withdraw hides a published notice from residents.
func (s *Service) Withdraw(ctx context.Context, actor audit.Actor, id uuid.UUID) error {
	return s.applyChange(ctx, actor, id, change{
		action:       "notice.withdraw",
		fromStatuses: []string{StatusPublished},
		apply: func(notice *db.Notice) error {
			notice.Status = StatusWithdrawn
			return nil
		},
	})
}

// PublishDue publishes the scheduled notices whose time has come. They are dated
// now, not when they were due, so a late one still tops the list.
func (s *Service) PublishDue(ctx context.Context) error {
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		published, err := tx.PublishDueNotices(ctx, s.clock.Now())
		if err != nil {
			return fmt.Errorf("publish due notices: %w", err)
		}
		for _, notice := range published {
			if err := announceNotice(ctx, tx, notice); err != nil {
				return err
			}
		}
		return nil
	})
}
