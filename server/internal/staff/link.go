package staff

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

const (
	invitationLifetime = 7 * 24 * time.Hour
	resetLifetime      = time.Hour
	retryInterval      = 2 * time.Minute
)

// Link lets its holder set a member's password once.
type Link struct {
	URL       string
	ExpiresAt time.Time
}

// LinkStatus describes a member's newest link that still works.
type LinkStatus struct {
	IsSent    bool
	ExpiresAt time.Time
}

// FindLinkStatus returns the zero LinkStatus when member has no working link.
func (s *Service) FindLinkStatus(ctx context.Context, member Member) (LinkStatus, error) {
	row, err := s.database.GetLatestStaffLink(ctx, db.GetLatestStaffLinkParams{StaffID: member.ID, Now: s.clock.Now()})
	if postgres.IsNoRows(err) {
		return LinkStatus{}, nil
	}
	if err != nil {
		return LinkStatus{}, fmt.Errorf("get staff link: %w", err)
	}
	return LinkStatus{IsSent: row.SendAt == nil, ExpiresAt: row.ExpiresAt}, nil
}

// queueLink leaves a link for SendLinks to mail.
func (s *Service) queueLink(ctx context.Context, queries *db.Queries, member Member) error {
	now := s.clock.Now()
	err := queries.CreateStaffLink(ctx, db.CreateStaffLinkParams{StaffID: member.ID, SendAt: &now, ExpiresAt: computeLinkExpiry(member, now)})
	if err != nil {
		return fmt.Errorf("queue staff link: %w", err)
	}
	return nil
}

// issueLink returns a link that is not mailed.
func (s *Service) issueLink(ctx context.Context, tx postgres.Tx, member Member) (Link, error) {
	token := rand.Text()
	link := s.newLink(token, computeLinkExpiry(member, s.clock.Now()))
	err := tx.CreateStaffLink(ctx, db.CreateStaffLinkParams{StaffID: member.ID, TokenHash: s.hashLinkToken(token), ExpiresAt: link.ExpiresAt})
	if err != nil {
		return Link{}, fmt.Errorf("create staff link: %w", err)
	}
	return link, nil
}

// SendLinks mails the queued links. One that fails is retried until it expires, and blocks no other.
func (s *Service) SendLinks(ctx context.Context) error {
	now := s.clock.Now()
	var failures error
	for {
		token := rand.Text()
		claimed, err := s.database.ClaimDueStaffLink(ctx, db.ClaimDueStaffLinkParams{
			TokenHash: s.hashLinkToken(token), Now: now, RetryAt: s.clock.Now().Add(retryInterval),
		})
		if postgres.IsNoRows(err) {
			return failures
		}
		if err != nil {
			return errors.Join(failures, fmt.Errorf("claim staff link: %w", err))
		}
		failures = errors.Join(failures, s.sendLink(ctx, claimed, token))
	}
}

func (s *Service) sendLink(ctx context.Context, claimed db.ClaimDueStaffLinkRow, token string) error {
	member := toMember(claimed.Staff)
	templateName := "invitation.txt"
	if member.HasPassword {
		templateName = "reset.txt"
	}
	if err := sendTemplate(ctx, s.sender, member, templateName, s.newLink(token, claimed.ExpiresAt)); err != nil {
		return err
	}
	return s.database.MarkStaffLinkSent(ctx, claimed.ID)
}

func (s *Service) newLink(token string, expiresAt time.Time) Link {
	return Link{URL: s.publicURL + "/console/set-password?token=" + token, ExpiresAt: expiresAt.In(s.clock.Location())}
}

func (s *Service) hashLinkToken(token string) []byte {
	return s.hashKey.Hash("staff-link", token)
}

func computeLinkExpiry(member Member, now time.Time) time.Time {
	if member.HasPassword {
		return now.Add(resetLifetime)
	}
	return now.Add(invitationLifetime)
}
