package program

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/postgres/db"
)

// Status is a municipality with the progress of its first-run checklist.
type Status struct {
	db.Municipality
	HasName         bool
	HasContact      bool
	HasDistrict     bool
	HasRewardOption bool
	HasTerms        bool
}

// IsComplete reports whether every item of the checklist is done.
func (s Status) IsComplete() bool {
	return s.HasName && s.HasContact && s.HasDistrict && s.HasRewardOption && s.HasTerms
}

// ListStatuses returns the Status of every municipality, ordered by code.
func (s *Service) ListStatuses(ctx context.Context) ([]Status, error) {
	rows, err := s.database.ListMunicipalityStatuses(ctx)
	if err != nil {
		return nil, fmt.Errorf("list municipality statuses: %w", err)
	}
	statuses := make([]Status, len(rows))
	for index, row := range rows {
		statuses[index] = Status{
			Municipality:    row.Municipality,
			HasName:         !row.Municipality.Name.IsEmpty(),
			HasContact:      row.Municipality.ContactPhone != "" || row.Municipality.ContactEmail != "",
			HasDistrict:     row.HasDistrict,
			HasRewardOption: row.HasRewardOption,
			HasTerms:        row.HasTerms,
		}
	}
	return statuses, nil
}

// GetStatus returns the Status of one municipality.
func (s *Service) GetStatus(ctx context.Context, municipality string) (Status, error) {
	statuses, err := s.ListStatuses(ctx)
	if err != nil {
		return Status{}, err
	}
	for _, status := range statuses {
		if status.Code == municipality {
			return status, nil
		}
	}
	return Status{}, fmt.Errorf("no municipality has code %q", municipality)
}
