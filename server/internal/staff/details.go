package staff

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/problem"
)

const maxNameLength = 60

// Details are what a manager can change about a member.
type Details struct {
	Name string
	Role audit.Role
	// Municipality is ignored for an admin.
	Municipality string
}

func (d Details) normalize() Details {
	d.Name = strings.TrimSpace(d.Name)
	if d.Role == audit.Admin {
		d.Municipality = ""
	}
	return d
}

func (d Details) findErrors() problem.FieldErrors {
	var invalid problem.FieldErrors
	switch {
	case d.Name == "":
		invalid.Add("name", problem.Required, "name is required")
	case utf8.RuneCountInString(d.Name) > maxNameLength:
		invalid.Add("name", problem.TooLong, "name must be at most %d characters", maxNameLength)
	case strings.ContainsFunc(d.Name, unicode.IsControl):
		invalid.Add("name", problem.Invalid, "name must not contain control characters")
	}
	if !slices.Contains([]audit.Role{audit.Operator, audit.Manager, audit.Admin}, d.Role) {
		invalid.Add("role", problem.Invalid, "role must be operator, manager or admin")
	}
	if d.Role != audit.Admin && d.Municipality != "A" && d.Municipality != "B" {
		invalid.Add("municipality", problem.Invalid, "municipality must be A or B")
	}
	return invalid
}
