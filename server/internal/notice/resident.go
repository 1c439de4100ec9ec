package notice

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// PageSize is the number of notices in a resident's page.
const PageSize = 20

const (
	// An older notice counts as read, so a new resident does not start with years of unread ones.
	unreadPeriod   = 90 * 24 * time.Hour
	readShardCount = 16
)

// Published is a notice as one resident sees it.
type Published = db.GetPublishedNoticeRow

// Summary is a notice in a resident's list.
type Summary = db.ListPublishedNoticesRow

// Page is a part of a resident's notices, newest first.
type Page struct {
	Notices     []Summary
	UnreadCount int
	// NextAfterID is nil on the last page.
	NextAfterID *uuid.UUID
}

// ListPublished returns the resident's notices that follow afterID, or the newest when afterID is nil.
func (s *Service) ListPublished(ctx context.Context, resident db.Profile, afterID *uuid.UUID) (Page, error) {
	unreadSince := s.clock.Now().Add(-unreadPeriod)
	notices, err := s.database.ListPublishedNotices(ctx, db.ListPublishedNoticesParams{
		ProfileID: resident.ID, Municipality: resident.Municipality, UnreadSince: unreadSince, AfterID: afterID,
	})
	if err != nil {
		return Page{}, fmt.Errorf("list published notices: %w", err)
	}
	if len(notices) == 0 {
		return Page{}, nil
	}
	unreadCount := notices[0].UnreadCount
	if len(notices) <= PageSize {
		return Page{Notices: notices, UnreadCount: unreadCount}, nil
	}
	return Page{Notices: notices[:PageSize], UnreadCount: unreadCount, NextAfterID: &notices[PageSize-1].ID}, nil
}

// GetPublished returns one of the resident's notices.
func (s *Service) GetPublished(ctx context.Context, resident db.Profile, id uuid.UUID) (Published, error) {
	row, err := s.database.GetPublishedNotice(ctx, db.GetPublishedNoticeParams{
		ID: id, ProfileID: resident.ID, Municipality: resident.Municipality, UnreadSince: s.clock.Now().Add(-unreadPeriod),
	})
	if postgres.IsNoRows(err) {
		return Published{}, errNotFound
	}
	if err != nil {
		return Published{}, fmt.Errorf("get published notice: %w", err)
	}
	return row, nil
}

// MarkRead records the resident's first reading of a notice. It ignores a notice
// that is not theirs, because a phone may report a reading long after a move.
func (s *Service) MarkRead(ctx context.Context, profileID, noticeID uuid.UUID) error {
	err := s.database.MarkNoticeRead(ctx, db.MarkNoticeReadParams{ProfileID: profileID, NoticeID: noticeID, Shard: rand.IntN(readShardCount)})
	if err != nil {
		return fmt.Errorf("mark notice read: %w", err)
	}
	return nil
}

// UpdatePushToken replaces the installation ID of the resident's phone.
func (s *Service) UpdatePushToken(ctx context.Context, profileID uuid.UUID, token, platform string) error {
	if err := s.database.UpsertPushToken(ctx, db.UpsertPushTokenParams{ProfileID: profileID, Token: token, Platform: platform}); err != nil {
		return fmt.Errorf("store push token: %w", err)
	}
	return nil
}
