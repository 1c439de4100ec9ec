package walk

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

const walksPerPage = 30

// Page is a part of a resident's walks, newest first and without routes.
type Page struct {
	Walks []db.ListWalksRow
	// NextCursor is nil on the last page.
	NextCursor *string
}

// List returns the page that follows cursor, or the first page when cursor is empty.
func (s *Service) List(ctx context.Context, profileID uuid.UUID, cursor string) (Page, error) {
	beforeStartedAt, beforeID, err := parseCursor(cursor)
	if err != nil {
		return Page{}, err
	}
	walks, err := s.database.ListWalks(ctx, db.ListWalksParams{
		ProfileID: profileID, BeforeStartedAt: beforeStartedAt, BeforeID: beforeID, RowCount: walksPerPage + 1,
	})
	if err != nil {
		return Page{}, fmt.Errorf("list walks: %w", err)
	}
	if len(walks) <= walksPerPage {
		return Page{Walks: walks}, nil
	}
	return Page{Walks: walks[:walksPerPage], NextCursor: new(formatCursor(walks[walksPerPage-1]))}, nil
}

func formatCursor(walk db.ListWalksRow) string {
	return walk.StartedAt.UTC().Format(time.RFC3339Nano) + "_" + walk.ID.String()
}

func parseCursor(cursor string) (time.Time, uuid.UUID, error) {
	if cursor == "" {
		return time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC), uuid.Max, nil
	}
	timeText, idText, _ := strings.Cut(cursor, "_")
	startedAt, timeErr := time.Parse(time.RFC3339Nano, timeText)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return startedAt, id, problem.InvalidField("cursor", problem.Invalid, "cursor must be the nextCursor of a previous page")
	}
	return startedAt, id, nil
}
