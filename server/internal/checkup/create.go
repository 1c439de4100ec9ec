package checkup

import (
	"context"
	"fmt"
	"slices"
	"time"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
)

// The field codes of a checkup.
const (
	Duplicate  problem.FieldCode = "duplicate_checkup"
	DateTooOld problem.FieldCode = "checkup_too_old"
)

// Input is one checkup as staff enter it.
type Input struct {
	ParticipantNumber string
	Kind              string
	TakenOn           time.Time
}

// Candidate is a valid checkup that is not stored yet.
type Candidate struct {
	Resident db.Profile
	Kind     string
	TakenOn  time.Time
}

// Create stores one pending checkup for a resident of municipality and returns the resident.
func (s *Service) Create(ctx context.Context, actor audit.Actor, municipality string, input Input) (db.Profile, error) {
	if err := actor.Authorize(municipality); err != nil {
		return db.Profile{}, err
	}
	candidate, err := s.validate(ctx, municipality, input)
	if err != nil {
		return db.Profile{}, err
	}
	return candidate.Resident, s.insertAll(ctx, actor, "checkup.create", []Candidate{candidate})
}

func (s *Service) validate(ctx context.Context, municipality string, input Input) (Candidate, error) {
	today := calendar.Date(s.clock.Now())
	switch {
	case PointsOf(input.Kind) == 0:
		return Candidate{}, problem.InvalidField("kind", problem.Invalid, "kind must be %q or %q", ledger.KindCheckup, ledger.KindBodyComposition)
	case input.TakenOn.After(today):
		return Candidate{}, problem.InvalidField("takenOn", problem.InFuture, "takenOn must not be after %s", today.Format(time.DateOnly))
	case calendar.FiscalYear(input.TakenOn) < calendar.FiscalYear(today)-1:
		return Candidate{}, problem.InvalidField("takenOn", DateTooOld, "takenOn must be in the current or the previous fiscal year")
	}

	resident, err := profile.FindByParticipantNumber(ctx, s.database.Queries, municipality, input.ParticipantNumber)
	if err != nil {
		return Candidate{}, err
	}
	isDuplicate, err := s.database.HasCheckup(ctx, db.HasCheckupParams{ProfileID: resident.ID, Kind: input.Kind, TakenOn: input.TakenOn})
	if err != nil {
		return Candidate{}, fmt.Errorf("find duplicate checkup: %w", err)
	}
	if isDuplicate {
		return Candidate{}, newDuplicateError()
	}
	return Candidate{Resident: resident, Kind: input.Kind, TakenOn: input.TakenOn}, nil
}

// insertAll stores every candidate or none.
func (s *Service) insertAll(ctx context.Context, actor audit.Actor, action string, candidates []Candidate) error {
	inLockOrder := slices.SortedFunc(slices.Values(candidates), func(a, b Candidate) int {
		return slices.Compare(a.Resident.ID[:], b.Resident.ID[:])
	})
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		for _, candidate := range inLockOrder {
			created, err := insertCheckup(ctx, tx, candidate, s.clock.Now())
			if err != nil {
				return err
			}
			if err := s.recordChange(ctx, tx, actor, action, created); err != nil {
				return err
			}
		}
		return nil
	})
}

func insertCheckup(ctx context.Context, tx postgres.Tx, candidate Candidate, now time.Time) (db.Checkup, error) {
	resident, checkupID := candidate.Resident, postgres.NewID()
	account, err := ledger.Lock(ctx, tx, resident.ID, now)
	if err != nil {
		return db.Checkup{}, err
	}
	if account.Profile.Municipality != resident.Municipality {
		return db.Checkup{}, problem.New(problem.OtherMunicipality, "profile changed municipality after validation")
	}
	entryID, err := account.Append(ctx, ledger.Entry{Kind: candidate.Kind, Amount: PointsOf(candidate.Kind), Pending: true, RefID: &checkupID})
	if err != nil {
		return db.Checkup{}, err
	}
	created, err := tx.CreateCheckup(ctx, db.CreateCheckupParams{
		ID: checkupID, ProfileID: resident.ID, Municipality: resident.Municipality,
		Kind: candidate.Kind, TakenOn: candidate.TakenOn, EntryID: entryID, CreatedAt: now,
	})
	if postgres.IsUniqueViolation(err) {
		return db.Checkup{}, newDuplicateError()
	}
	if err != nil {
		return db.Checkup{}, fmt.Errorf("create checkup: %w", err)
	}
	return created, nil
}

func newDuplicateError() error {
	return problem.InvalidField(profile.ParticipantNumberField, Duplicate, "participant already has a checkup of this kind and date")
}
