package program

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

const (
	// LastDistrict refuses to retire the only active district, which would close registration.
	LastDistrict problem.Code = "last_district"
	// NameTaken is the field code of a name that another district of the municipality has.
	NameTaken problem.FieldCode = "taken"
)

// ListDistricts returns the active districts in the app's order, then the retired ones.
func (s *Settings) ListDistricts(ctx context.Context, municipality string) ([]db.District, error) {
	return s.database.ListDistricts(ctx, municipality)
}

// GetDistrict returns a district that actor may change.
func (s *Settings) GetDistrict(ctx context.Context, actor audit.Actor, districtID string) (db.District, error) {
	district, err := s.database.GetDistrict(ctx, districtID)
	if postgres.IsNoRows(err) {
		return db.District{}, problem.New(problem.NotFound, "no district has this ID")
	}
	if err != nil {
		return db.District{}, fmt.Errorf("get district: %w", err)
	}
	return district, actor.AuthorizeManager(district.Municipality)
}

// AddDistrict appends a district to the list of municipality.
func (s *Settings) AddDistrict(ctx context.Context, actor audit.Actor, municipality string, name localized.Text) error {
	district := db.District{ID: postgres.NewID().String(), Municipality: municipality, Name: name}
	return s.changeDistrict(ctx, actor, "district.create", district, func(tx postgres.Tx, all []db.District) error {
		if err := validateDistrictName(district, all); err != nil {
			return err
		}
		return tx.CreateDistrict(ctx, db.CreateDistrictParams{ID: district.ID, Municipality: municipality, Name: name})
	})
}

// RenameDistrict changes the name that the district's residents see.
func (s *Settings) RenameDistrict(ctx context.Context, actor audit.Actor, district db.District, name localized.Text) error {
	district.Name = name
	return s.changeDistrict(ctx, actor, "district.rename", district, func(tx postgres.Tx, all []db.District) error {
		if err := validateDistrictName(district, all); err != nil {
			return err
		}
		return tx.RenameDistrict(ctx, db.RenameDistrictParams{ID: district.ID, Name: name})
	})
}

// SetDistrictActive retires or restores a district. Its residents keep it either way.
func (s *Settings) SetDistrictActive(ctx context.Context, actor audit.Actor, district db.District, isActive bool) error {
	return s.changeDistrict(ctx, actor, nameActiveAction("district", isActive), district, func(tx postgres.Tx, all []db.District) error {
		hasOtherActive := slices.ContainsFunc(all, func(other db.District) bool { return other.Active && other.ID != district.ID })
		if !isActive && !hasOtherActive {
			return problem.New(LastDistrict, "municipality %s has no other active district", district.Municipality)
		}
		return tx.SetDistrictActive(ctx, db.SetDistrictActiveParams{ID: district.ID, Active: isActive})
	})
}

// MoveDistrictUp swaps an active district with the one before it.
func (s *Settings) MoveDistrictUp(ctx context.Context, actor audit.Actor, district db.District) error {
	return s.changeDistrict(ctx, actor, "district.move", district, func(tx postgres.Tx, all []db.District) error {
		index := slices.IndexFunc(all, func(other db.District) bool { return other.Active && other.ID == district.ID })
		if index < 1 {
			return problem.New(problem.Conflict, "district is retired or already first")
		}
		previous, current := all[index-1], all[index]
		return errors.Join(
			tx.SetDistrictPosition(ctx, db.SetDistrictPositionParams{ID: current.ID, Position: previous.Position}),
			tx.SetDistrictPosition(ctx, db.SetDistrictPositionParams{ID: previous.ID, Position: current.Position}),
		)
	})
}

// changeDistrict passes write all of the municipality's districts, as read under its lock.
func (s *Settings) changeDistrict(ctx context.Context, actor audit.Actor, action string, district db.District, write func(postgres.Tx, []db.District) error) error {
	entry := audit.Entry{Action: action, Municipality: district.Municipality, TargetID: district.ID, Detail: district.Name.In("ja")}
	return s.change(ctx, actor, entry, func(tx postgres.Tx) error {
		all, err := tx.ListDistricts(ctx, district.Municipality)
		if err != nil {
			return err
		}
		return write(tx, all)
	})
}

func validateDistrictName(district db.District, all []db.District) error {
	var invalid problem.FieldErrors
	checkName(&invalid, district.Name)
	for _, other := range all {
		isSameName := other.Name.In("ja") == district.Name.In("ja") || strings.EqualFold(other.Name.In("en"), district.Name.In("en"))
		if isSameName && other.ID != district.ID {
			invalid.Add("name", NameTaken, "name is used by district %s", other.ID)
		}
	}
	return invalid.Err()
}
