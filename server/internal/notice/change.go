package notice

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// change is one staff action on an existing notice.
type change struct {
	action       string
	fromStatuses []string
	// apply modifies notice, whose UpdatedAt is already the current time.
	apply func(notice *db.Notice) error
}

// applyChange stores and audits the change, and tells the residents who can see it.
func (s *Service) applyChange(ctx context.Context, actor audit.Actor, id uuid.UUID, change change) error {
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		notice, err := lockNotice(ctx, tx, actor, id, change.fromStatuses)
		if err != nil {
			return err
		}
		wasPublished := notice.Status == StatusPublished
		notice.UpdatedAt = s.clock.Now()
		if err := change.apply(&notice); err != nil {
			return err
		}
		err = tx.UpdateNotice(ctx, db.UpdateNoticeParams{
			ID: id, Municipality: notice.Municipality, Title: notice.Title, Body: notice.Body, Excerpt: FormatExcerpt(notice.Body), ImageID: notice.ImageID,
			Status: notice.Status, PublishedAt: notice.PublishedAt, UpdatedAt: notice.UpdatedAt,
		})
		if err != nil {
			return fmt.Errorf("update notice: %w", err)
		}
		if err := audit.Record(ctx, tx, actor, notice.UpdatedAt, newAuditEntry(change.action, notice)); err != nil {
			return err
		}
		switch {
		case wasPublished:
			return notify.Publish(ctx, tx, notify.Message{Type: notify.NoticesChanged, Municipality: GetAudience(notice), ID: id})
		case notice.Status == StatusPublished:
			return announceNotice(ctx, tx, notice)
		default:
			return nil
		}
	})
}

func lockNotice(ctx context.Context, tx postgres.Tx, actor audit.Actor, id uuid.UUID, allowedStatuses []string) (db.Notice, error) {
	notice, err := tx.LockNotice(ctx, id)
	if postgres.IsNoRows(err) {
		return db.Notice{}, errNotFound
	}
	if err != nil {
		return db.Notice{}, fmt.Errorf("lock notice: %w", err)
	}
	if err := actor.Authorize(GetAudience(notice)); err != nil {
		return db.Notice{}, err
	}
	if !slices.Contains(allowedStatuses, notice.Status) {
		return db.Notice{}, problem.New(problem.Conflict, "notice is %s, and the action needs one of %v", notice.Status, allowedStatuses)
	}
	return notice, nil
}

func newAuditEntry(action string, notice db.Notice) audit.Entry {
	return audit.Entry{Action: action, Municipality: GetAudience(notice), TargetID: notice.ID.String(), Detail: notice.Title}
}

func announceNotice(ctx context.Context, tx postgres.Tx, notice db.Notice) error {
	return notify.Publish(ctx, tx, notify.Message{
		Type: notify.NoticePublished, Municipality: GetAudience(notice), ID: notice.ID,
		Notification: &notify.Text{Title: notice.Title, Body: FormatExcerpt(notice.Body)},
	})
}
