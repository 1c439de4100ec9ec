package program

import (
	"context"
	"regexp"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/mail"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/typedcode"
)

const maxContactHoursLength = 100

// The app dials this number, so it cannot carry words such as an extension.
var phonePattern = regexp.MustCompile(`^\+?[0-9(][0-9 ()-]{3,18}[0-9]$`)

// Details are a municipality's name and how residents reach it.
type Details struct {
	Name         localized.Text
	ContactPhone string
	ContactEmail string
	ContactHours localized.Text
}

// UpdateDetails replaces the details of municipality.
func (s *Settings) UpdateDetails(ctx context.Context, actor audit.Actor, municipality string, details Details) error {
	details.ContactPhone = typedcode.FoldWidth(details.ContactPhone)
	details.ContactEmail = typedcode.FoldWidth(details.ContactEmail)
	if err := details.validate(); err != nil {
		return err
	}
	entry := audit.Entry{Action: "municipality.update", Municipality: municipality, TargetID: municipality, Detail: details.Name.In("ja")}
	return s.change(ctx, actor, entry, func(tx postgres.Tx) error {
		return tx.UpdateMunicipality(ctx, db.UpdateMunicipalityParams{
			Code: municipality, Name: details.Name,
			ContactPhone: details.ContactPhone, ContactEmail: details.ContactEmail, ContactHours: details.ContactHours,
		})
	})
}

func (d Details) validate() error {
	var invalid problem.FieldErrors
	checkName(&invalid, d.Name)
	if d.ContactPhone == "" && d.ContactEmail == "" {
		invalid.Add("contactPhone", problem.Required, "contactPhone or contactEmail is required")
	}
	if d.ContactPhone != "" && !phonePattern.MatchString(d.ContactPhone) {
		invalid.Add("contactPhone", problem.Invalid, "contactPhone must match %s", phonePattern)
	}
	if d.ContactEmail != "" && !mail.IsAddress(d.ContactEmail) {
		invalid.Add("contactEmail", problem.Invalid, "contactEmail must be one email address")
	}
	localized.LimitLength(&invalid, "contactHours", d.ContactHours, maxContactHoursLength)
	return invalid.Err()
}
