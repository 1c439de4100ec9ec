package audit

import (
	"slices"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/problem"
)

// Role is a staff member's level of access.
type Role string

// The roles. Each includes the one before it.
const (
	Operator Role = "operator"
	Manager  Role = "manager"
	Admin    Role = "admin"
)

// Includes reports whether r has all the access of required.
func (r Role) Includes(required Role) bool {
	ascending := []Role{Operator, Manager, Admin}
	return slices.Index(ascending, r) >= slices.Index(ascending, required)
}

// Actor is the staff member on whose behalf an operation runs.
type Actor struct {
	StaffID uuid.UUID
	Role    Role
	// Municipality is empty for an admin.
	Municipality string
}

// CanAccess reports whether the actor has access to municipality. An empty
// municipality means the whole program, to which only an admin has access.
func (a Actor) CanAccess(municipality string) bool {
	return a.Role == Admin || (municipality != "" && a.Municipality == municipality)
}

// Authorize refuses an actor who has no access to municipality.
func (a Actor) Authorize(municipality string) error {
	if a.CanAccess(municipality) {
		return nil
	}
	return problem.New(problem.Forbidden, "staff of municipality %q have no access to municipality %q", a.Municipality, municipality)
}

// AuthorizeManager is Authorize for an operation that an operator may not perform.
func (a Actor) AuthorizeManager(municipality string) error {
	if !a.Role.Includes(Manager) {
		return problem.New(problem.Forbidden, "role %s does not include role %s", a.Role, Manager)
	}
	return a.Authorize(municipality)
}
