package mall

import (
	"time"

	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

const (
	maxNameLength        = 60
	maxAddressLength     = 200
	maxDescriptionLength = 1000
)

// Fields are the values that staff enter for a mall.
type Fields struct {
	Name        localized.Text
	Address     localized.Text
	Description localized.Text
	// OpensAt and ClosesAt are HH:MM.
	OpensAt  string
	ClosesAt string
	// Points has one "latitude, longitude" per line: the center of a circle of RadiusM, or the corners in order.
	Points  string
	RadiusM int
	Active  bool
}

func (f Fields) applyTo(mall *db.Mall) error {
	var invalid problem.FieldErrors
	localized.Require(&invalid, "name", f.Name, maxNameLength)
	localized.LimitLength(&invalid, "address", f.Address, maxAddressLength)
	localized.LimitLength(&invalid, "description", f.Description, maxDescriptionLength)

	mall.Name, mall.Address, mall.Description, mall.Active = f.Name, f.Address, f.Description, f.Active
	mall.OpensAt = parseTimeOfDay(&invalid, "opensAt", f.OpensAt)
	mall.ClosesAt = parseTimeOfDay(&invalid, "closesAt", f.ClosesAt)
	mall.Points, mall.RadiusM = parseBoundary(&invalid, f.Points, f.RadiusM)
	return invalid.Err()
}

func parseTimeOfDay(invalid *problem.FieldErrors, field, text string) string {
	const layout = "15:04"
	parsed, err := time.Parse(layout, text)
	if err != nil {
		invalid.Add(field, problem.Invalid, "%s must have the form HH:MM", field)
	}
	return parsed.Format(layout)
}
