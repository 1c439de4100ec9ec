// Package checkup awards points for health checkups and body composition
// measurements. Staff create them as pending, then confirm or void them.
package checkup

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/profile"
)

var pointsByKind = map[string]int{ledger.KindCheckup: 50, ledger.KindBodyComposition: 10}

// PointsOf returns the points for kind, or 0 when kind is not a kind of checkup.
func PointsOf(kind string) int {
	return pointsByKind[kind]
}

// Service creates, lists and settles checkups.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// Query selects one page of checkups. An empty Kind or ParticipantNumber matches all.
type Query struct {
	Municipality      string
	Status            string
	Kind              string
	ParticipantNumber string
	Limit             int
	Offset            int
}

// List returns checkups, most recently entered first.
func (s *Service) List(ctx context.Context, actor audit.Actor, query Query) ([]db.ListCheckupsRow, error) {
	if err := actor.Authorize(query.Municipality); err != nil {
		return nil, err
	}
	if query.ParticipantNumber != "" {
		return s.listForParticipant(ctx, query)
	}
	rows, err := s.database.ListCheckups(ctx, db.ListCheckupsParams{
		Municipality: query.Municipality, Status: query.Status, Kind: query.Kind, RowLimit: query.Limit, RowOffset: query.Offset,
	})
	if err != nil {
		return nil, fmt.Errorf("list checkups: %w", err)
	}
	return rows, nil
}

func (s *Service) listForParticipant(ctx context.Context, query Query) ([]db.ListCheckupsRow, error) {
	participantNumber, _ := profile.ParseParticipantNumber(query.ParticipantNumber)
	found, err := s.database.ListParticipantCheckups(ctx, db.ListParticipantCheckupsParams{
		ParticipantNumber: participantNumber,
		Municipality:      query.Municipality, Status: query.Status, Kind: query.Kind, RowLimit: query.Limit, RowOffset: query.Offset,
	})
	if err != nil {
		return nil, fmt.Errorf("list checkups of a participant: %w", err)
	}
	rows := make([]db.ListCheckupsRow, len(found))
	for index, row := range found {
		rows[index] = db.ListCheckupsRow(row)
	}
	return rows, nil
}

// GetPendingSummary returns how many checkups of municipality are pending, and when the oldest was entered.
func (s *Service) GetPendingSummary(ctx context.Context, municipality string) (db.GetPendingCheckupSummaryRow, error) {
	summary, err := s.database.GetPendingCheckupSummary(ctx, db.GetPendingCheckupSummaryParams{
		Municipality: municipality, Now: s.clock.Now(),
	})
	if err != nil {
		return summary, fmt.Errorf("count pending checkups: %w", err)
	}
	return summary, nil
}

func (s *Service) recordChange(ctx context.Context, tx postgres.Tx, actor audit.Actor, action string, checkup db.Checkup) error {
	err := audit.Record(ctx, tx, actor, s.clock.Now(), audit.Entry{
		Action: action, Municipality: checkup.Municipality, TargetID: checkup.ID.String(), ProfileID: &checkup.ProfileID,
		Detail: fmt.Sprintf("%s (+%d)", checkup.Kind, PointsOf(checkup.Kind)),
	})
	if err != nil {
		return err
	}
	return notify.Publish(ctx, tx, notify.Message{Type: notify.PointsChanged, ProfileID: checkup.ProfileID})
}
