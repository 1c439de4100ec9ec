package program

import (
	"context"
	"regexp"
	"strings"

	"golang.org/x/text/width"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/mail"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

const maxContactHoursLength = 100

var (
	// The app dials this number, so it cannot carry words such as an extension.
	phonePattern = regexp.MustCompile(`^\+?[0-9(][0-9 ()-]{3,18}[0-9]$`)
	// A Japanese input method types the hyphen key as one of these.
	hyphenReplacer = strings.NewReplacer("ー", "-", "−", "-", "‐", "-")
)

// Details are a municipality's name and how residents reach it.
type Details struct {
	Name         localized.Text
	ContactPhone string
	ContactEmail string
	ContactHours localized.Text
}

// UpdateDetails replaces the details of municipality.
func (s *Settings) UpdateDetails(ctx context.Context, actor audit.Actor, municipality string, details Details) error {
	details.ContactPhone = hyphenReplacer.Replace(width.Fold.String(details.ContactPhone))
	details.ContactEmail = width.Fold.String(details.ContactEmail)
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
	if !d.ContactHours.IsEmpty() {
		checkText(&invalid, "contactHours", d.ContactHours, maxContactHoursLength)
	}
	return invalid.Err()
}
