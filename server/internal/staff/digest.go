package staff

import (
	"context"
	"errors"
	"fmt"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

const digestHour = 8

type digest struct {
	WaitingCount int
	LowStock     []exchange.Stock
	ConsoleURL   string
}

// SendDigests tells each member, once a day from digestHour on, of waiting
// exchanges and low stock. A failed delivery is retried by the next run.
func (s *Service) SendDigests(ctx context.Context) error {
	now := s.clock.Now()
	if now.Hour() < digestHour {
		return nil
	}
	today := calendar.Date(now)
	recipients, err := s.database.ListDigestRecipients(ctx, today)
	if err != nil {
		return fmt.Errorf("list digest recipients: %w", err)
	}
	var failures error
	for _, recipient := range recipients {
		failures = errors.Join(failures, s.sendDigest(ctx, toMember(recipient), today))
	}
	return failures
}

func (s *Service) sendDigest(ctx context.Context, member Member, today time.Time) error {
	waiting, err := s.exchanges.CountWaiting(ctx, member.Municipality)
	if err != nil {
		return err
	}
	lowStock, err := s.exchanges.ListLowStock(ctx, member.Municipality)
	if err != nil {
		return err
	}
	content := digest{WaitingCount: waiting.ExchangeCount, LowStock: lowStock, ConsoleURL: s.publicURL + "/console"}
	// The claim commits only with a delivery, and a concurrent run waits for it.
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		rowCount, err := tx.ClaimDigest(ctx, db.ClaimDigestParams{StaffID: member.ID, Today: today})
		if err != nil {
			return fmt.Errorf("claim digest: %w", err)
		}
		if rowCount == 0 || (content.WaitingCount == 0 && len(lowStock) == 0) {
			return nil
		}
		return sendTemplate(ctx, s.sender, member, "digest.txt", content)
	})
}

// IsDigestEnabled reports whether member receives the digest, which is the default.
func (s *Service) IsDigestEnabled(ctx context.Context, member Member) (bool, error) {
	return s.database.IsDigestEnabled(ctx, member.ID)
}

// SetDigestEnabled stores member's own choice.
func (s *Service) SetDigestEnabled(ctx context.Context, member Member, isEnabled bool) error {
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		if err := tx.SetDigestEnabled(ctx, db.SetDigestEnabledParams{StaffID: member.ID, Enabled: isEnabled}); err != nil {
			return fmt.Errorf("set digest enabled to %t: %w", isEnabled, err)
		}
		return s.recordAction(ctx, tx, member.Actor(), "staff.choose_digest", member)
	})
}
