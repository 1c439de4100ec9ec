// Package program holds what each municipality configures: its name, contact
// details, districts, terms and reward options.
package program

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
)

// MunicipalityCodes are the values of municipalities.code.
var MunicipalityCodes = []string{"A", "B"}

// Service reads what the municipalities have configured. Settings changes it.
type Service struct {
	database *postgres.Database
}

// NewService returns a Service.
func NewService(database *postgres.Database) *Service {
	return &Service{database: database}
}

// OpenMunicipality is a municipality with everything that registration needs.
type OpenMunicipality struct {
	db.Municipality
	Terms     db.Term
	Districts []db.District
}

// ListOpenMunicipalities returns the municipalities that have a name, terms and an active district.
func (s *Service) ListOpenMunicipalities(ctx context.Context) ([]OpenMunicipality, error) {
	rows, err := s.database.ListMunicipalitiesWithTerms(ctx)
	if err != nil {
		return nil, fmt.Errorf("list municipalities: %w", err)
	}
	districts, err := s.database.ListActiveDistricts(ctx)
	if err != nil {
		return nil, fmt.Errorf("list districts: %w", err)
	}
	districtsByMunicipality := map[string][]db.District{}
	for _, district := range districts {
		districtsByMunicipality[district.Municipality] = append(districtsByMunicipality[district.Municipality], district)
	}

	var open []OpenMunicipality
	for _, row := range rows {
		ownDistricts := districtsByMunicipality[row.Municipality.Code]
		if len(ownDistricts) > 0 && !row.Municipality.Name.IsEmpty() {
			open = append(open, OpenMunicipality{Municipality: row.Municipality, Terms: row.Term, Districts: ownDistricts})
		}
	}
	return open, nil
}
