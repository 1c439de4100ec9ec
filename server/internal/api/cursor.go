package api

import (
	"github.com/google/uuid"

	"sanpoint.app/server/internal/problem"
)

// parseIDCursor reads a cursor that is the ID of the previous page's last row. It is nil for the first page.
func parseIDCursor(cursor *string) (*uuid.UUID, error) {
	if cursor == nil {
		return nil, nil
	}
	id, err := uuid.Parse(*cursor)
	if err != nil {
		return nil, problem.InvalidField("cursor", problem.Invalid, "cursor must be the nextCursor of the previous page")
	}
	return &id, nil
}

func formatIDCursor(id *uuid.UUID) *string {
	if id == nil {
		return nil
	}
	return new(id.String())
}
