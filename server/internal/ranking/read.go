package ranking

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

const listLength = 100

// UnrankedReason says why a resident has no row.
type UnrankedReason string

// The reasons. Pending means that the next snapshot will rank the resident.
const (
	NoSteps          UnrankedReason = "no_steps"
	Pending          UnrankedReason = "pending"
	GenderUnanswered UnrankedReason = "gender_unanswered"
	Suspended        UnrankedReason = "suspended"
)

// Row is one resident's rank. Equal steps share a rank.
type Row struct {
	Rank     int
	Nickname string
	Steps    int
	IsOwn    bool
}

// Ranking is the list of one resident's group.
type Ranking struct {
	PeriodStart time.Time
	// UpdatedAt is nil until the period has a snapshot.
	UpdatedAt        *time.Time
	AgeBand          int
	ParticipantCount int
	Rows             []Row
	// Exactly one of Own and UnrankedReason is set.
	Own            *Row
	UnrankedReason UnrankedReason
}

// Get returns the top of resident's group in scope, and resident's own row.
func (s *Service) Get(ctx context.Context, resident db.Profile, scope Scope, period Period) (Ranking, error) {
	now := s.clock.Now()
	periodStart := period.getStart(now)
	current := attributes{
		ageBand: computeAgeBand(resident.BirthYear, now), gender: resident.Gender,
		municipality: resident.Municipality, districtID: resident.DistrictID,
	}
	groupKey := current.getGroupKey(scope)
	ranking := Ranking{PeriodStart: calendar.Date(periodStart), AgeBand: current.ageBand}

	stored, err := s.database.GetRanking(ctx, db.GetRankingParams{
		Period: string(period), GroupKey: groupKey, ProfileID: resident.ID, Bucket: computeBucket(resident.ID),
	})
	if err != nil && !postgres.IsNoRows(err) {
		return Ranking{}, fmt.Errorf("get %s ranking of group %s: %w", period, groupKey, err)
	}
	// Just after midnight, the snapshot can still be of the previous period.
	if err == nil && period.getStart(stored.TakenAt.In(now.Location())).Equal(periodStart) {
		list := storedList(stored)
		ranking.UpdatedAt = &stored.TakenAt
		ranking.ParticipantCount = list.ParticipantCount - list.countRemovedAbove(0)
		ranking.Rows = list.listRows()
		if resident.SuspendedAt == nil && list.hasOwnRow() {
			ranking.Own = list.getOwnRow(resident.Nickname)
			return ranking, nil
		}
	}
	ranking.UnrankedReason, err = s.explainUnranked(ctx, resident, groupKey, ranking.PeriodStart)
	return ranking, err
}

func (s *Service) explainUnranked(ctx context.Context, resident db.Profile, groupKey string, periodStart time.Time) (UnrankedReason, error) {
	if resident.SuspendedAt != nil {
		return Suspended, nil
	}
	if groupKey == "" {
		return GenderUnanswered, nil
	}
	hasSteps, err := s.database.HasStepsSince(ctx, db.HasStepsSinceParams{ProfileID: resident.ID, FromDate: periodStart})
	if err != nil {
		return "", fmt.Errorf("check steps since %s: %w", periodStart.Format(time.DateOnly), err)
	}
	if hasSteps {
		return Pending, nil
	}
	return NoSteps, nil
}
