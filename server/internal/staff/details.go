package staff

import (
	"slices"
	"strings"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/program"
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
	invalid.RequireLine("name", d.Name, maxNameLength)
	if !slices.Contains([]audit.Role{audit.Operator, audit.Manager, audit.Admin}, d.Role) {
		invalid.Add("role", problem.Invalid, "role must be operator, manager or admin")
	}
	if d.Role != audit.Admin && !slices.Contains(program.MunicipalityCodes, d.Municipality) {
		invalid.Add("municipality", problem.Invalid, "municipality must be A or B")
	}
	return invalid
}
