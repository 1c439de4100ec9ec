package exchange

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres/db"
)

const (
	// LateUploadDays is the phone's usual sync window. Steps that arrive later deserve a look.
	LateUploadDays = 7
	// HighStepCount is more than almost anyone walks in a day.
	HighStepCount = 40_000
)

// Review is what staff see before they decide on an exchange.
type Review struct {
	Exchange     db.Exchange
	RewardOption db.RewardOption
	// IsRefundExpired is set once the exchange's fiscal year has ended.
	IsRefundExpired bool
	// Resident is nil after account deletion.
	Resident *ResidentReview
}

// ResidentReview covers the exchange's fiscal year, except for Transfers.
type ResidentReview struct {
	Profile db.Profile
	// IsRestricted is set when the resident has moved out of the actor's municipality. The fields below are then empty.
	IsRestricted   bool
	AccountAgeDays int
	PointsByKind   []db.SumPointsByKindRow
	Uploads        db.SummarizeUploadsRow
	// Transfers holds the latest moves to another phone, newest first.
	Transfers []db.ListRecentTransfersRow
}

// GetReview returns the exchange with the evidence of how its points were earned.
func (s *Service) GetReview(ctx context.Context, actor audit.Actor, exchangeID uuid.UUID) (Review, error) {
	found, err := getAuthorized(ctx, s.database.Queries, actor, exchangeID)
	if err != nil {
		return Review{}, err
	}
	review := Review{
		Exchange: found.Exchange, RewardOption: found.RewardOption,
		IsRefundExpired: found.Exchange.FiscalYear < calendar.FiscalYear(s.clock.Now()),
	}
	if profileID := found.Exchange.ProfileID; profileID != nil {
		review.Resident, err = s.reviewResident(ctx, actor, *profileID, found.Exchange)
	}
	return review, err
}

func (s *Service) reviewResident(ctx context.Context, actor audit.Actor, profileID uuid.UUID, exchange db.Exchange) (*ResidentReview, error) {
	profile, err := s.database.GetProfile(ctx, profileID)
	if err != nil {
		return nil, fmt.Errorf("get profile: %w", err)
	}
	if !actor.CanAccess(profile.Municipality) {
		return &ResidentReview{Profile: profile, IsRestricted: true}, nil
	}
	review := &ResidentReview{Profile: profile, AccountAgeDays: int(exchange.CreatedAt.Sub(profile.CreatedAt).Hours() / 24)}
	review.PointsByKind, err = s.database.SumPointsByKind(ctx, db.SumPointsByKindParams{ProfileID: profileID, FiscalYear: exchange.FiscalYear})
	if err != nil {
		return nil, fmt.Errorf("sum points by kind: %w", err)
	}
	_, utcOffsetSeconds := s.clock.Now().Zone()
	review.Uploads, err = s.database.SummarizeUploads(ctx, db.SummarizeUploadsParams{
		ProfileID: profileID, AfterDate: calendar.FiscalYearEnd(exchange.FiscalYear - 1), ToDate: calendar.FiscalYearEnd(exchange.FiscalYear),
		LateUploadDays: LateUploadDays, HighStepCount: HighStepCount, UtcOffsetSeconds: utcOffsetSeconds,
	})
	if err != nil {
		return nil, fmt.Errorf("summarize uploads: %w", err)
	}
	if review.Transfers, err = s.database.ListRecentTransfers(ctx, profileID); err != nil {
		return nil, fmt.Errorf("list transfers: %w", err)
	}
	return review, nil
}
