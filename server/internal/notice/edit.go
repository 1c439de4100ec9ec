package notice

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// CreateDraft stores content as a draft and returns its ID.
func (s *Service) CreateDraft(ctx context.Context, actor audit.Actor, content Content) (uuid.UUID, error) {
	content, err := acceptContent(actor, content)
	if err != nil {
		return uuid.Nil, err
	}
	id, now := postgres.NewID(), s.clock.Now()
	return id, s.database.InTx(ctx, func(tx postgres.Tx) error {
		err := tx.CreateNotice(ctx, db.CreateNoticeParams{
			ID: id, Municipality: content.getMunicipalityColumn(), Title: content.Title, Body: content.Body,
			Excerpt: FormatExcerpt(content.Body), ImageID: content.ImageID, Now: now,
		})
		if err != nil {
			return fmt.Errorf("create notice: %w", err)
		}
		return audit.Record(ctx, tx, actor, now, audit.Entry{
			Action: "notice.create", Municipality: content.Municipality, TargetID: id.String(), Detail: content.Title,
		})
	})
}

// Edit replaces a notice's content. A published notice keeps its audience, its date and its readings.
func (s *Service) Edit(ctx context.Context, actor audit.Actor, id uuid.UUID, content Content) error {
	content, err := acceptContent(actor, content)
	if err != nil {
		return err
	}
	return s.applyChange(ctx, actor, id, change{
		action:       "notice.edit",
		fromStatuses: []string{StatusDraft, StatusScheduled, StatusPublished},
		apply: func(notice *db.Notice) error {
			if notice.Status == StatusPublished && content.Municipality != GetAudience(*notice) {
				return problem.InvalidField("municipality", problem.Invalid, "municipality of a published notice cannot change")
			}
			notice.Municipality, notice.ImageID = content.getMunicipalityColumn(), content.ImageID
			notice.Title, notice.Body = content.Title, content.Body
			return nil
		},
	})
}

// DeleteDraft removes a draft.
func (s *Service) DeleteDraft(ctx context.Context, actor audit.Actor, id uuid.UUID) error {
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		notice, err := lockNotice(ctx, tx, actor, id, []string{StatusDraft})
		if err != nil {
			return err
		}
		if err := tx.DeleteNotice(ctx, id); err != nil {
			return fmt.Errorf("delete notice: %w", err)
		}
		return audit.Record(ctx, tx, actor, s.clock.Now(), newAuditEntry("notice.delete", notice))
	})
}

func acceptContent(actor audit.Actor, content Content) (Content, error) {
	if err := actor.Authorize(content.Municipality); err != nil {
		return Content{}, err
	}
	return content.normalize()
}
