package profile

import (
	"context"
	"fmt"
	"strings"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// ParticipantNumberField is the field that FindByParticipantNumber names in its errors.
const ParticipantNumberField = "participantNumber"

// The field codes for a participant number that staff typed, scanned or imported.
const (
	MalformedNumber              problem.FieldCode = "malformed_participant_number"
	UnknownParticipant           problem.FieldCode = "unknown_participant"
	OtherMunicipalityParticipant problem.FieldCode = "other_municipality_participant"
	SuspendedParticipant         problem.FieldCode = "suspended_participant"
)

// FindByParticipantNumber returns the resident of municipality who has the
// number in input and can earn points.
func FindByParticipantNumber(ctx context.Context, queries *db.Queries, municipality, input string) (db.Profile, error) {
	refuse := func(code problem.FieldCode, detail string) (db.Profile, error) {
		return db.Profile{}, problem.InvalidField(ParticipantNumberField, code, "%s %s", ParticipantNumberField, detail)
	}
	if strings.TrimSpace(input) == "" {
		return refuse(problem.Required, "is required")
	}
	number, isValid := ParseParticipantNumber(input)
	if !isValid {
		return refuse(MalformedNumber, "must be 8 digits with a valid check digit")
	}

	resident, err := queries.GetProfileByParticipantNumber(ctx, number)
	switch {
	case postgres.IsNoRows(err):
		return refuse(UnknownParticipant, "belongs to no profile")
	case err != nil:
		return db.Profile{}, fmt.Errorf("get profile by participant number: %w", err)
	case resident.Municipality != municipality:
		return refuse(OtherMunicipalityParticipant, "belongs to a profile of the other municipality")
	case resident.SuspendedAt != nil:
		return refuse(SuspendedParticipant, "belongs to a suspended profile")
	}
	return resident, nil
}
