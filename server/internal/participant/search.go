package participant

import (
	"context"
	"fmt"
	"strings"

	"golang.org/x/text/unicode/norm"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/profile"
)

// Search selects a page of the participants of one municipality.
type Search struct {
	Municipality string
	// Query is a participant number or the start of a nickname. Without one, the newest come first.
	Query string
	// IsSuspendedOnly applies when Query is empty.
	IsSuspendedOnly bool
	Limit, Offset   int
}

// Search returns the matching participants. Each form of search reads one index in order.
func (s *Service) Search(ctx context.Context, actor audit.Actor, search Search) (profiles []db.Profile, err error) {
	if err := actor.Authorize(search.Municipality); err != nil {
		return nil, err
	}
	query := norm.NFKC.String(strings.TrimSpace(search.Query))
	page := db.ListNewestParticipantsParams{Municipality: search.Municipality, RowCount: search.Limit, RowOffset: search.Offset}
	switch number, isNumber := profile.ParseParticipantNumber(query); {
	case isNumber:
		profiles, err = s.findByNumber(ctx, actor, number)
	case query != "":
		profiles, err = s.database.ListParticipantsByNicknamePrefix(ctx, db.ListParticipantsByNicknamePrefixParams{
			Prefix: query, Municipality: page.Municipality, RowCount: page.RowCount, RowOffset: page.RowOffset,
		})
	case search.IsSuspendedOnly:
		profiles, err = s.database.ListSuspendedParticipants(ctx, db.ListSuspendedParticipantsParams(page))
	default:
		profiles, err = s.database.ListNewestParticipants(ctx, page)
	}
	if err != nil {
		return nil, fmt.Errorf("search participants: %w", err)
	}
	return profiles, nil
}

func (s *Service) findByNumber(ctx context.Context, actor audit.Actor, number string) ([]db.Profile, error) {
	found, err := s.database.GetProfileByParticipantNumber(ctx, number)
	if err != nil && !postgres.IsNoRows(err) {
		return nil, err
	}
	if err == nil && actor.CanAccess(found.Municipality) {
		return []db.Profile{found}, nil
	}
	return nil, nil
}
