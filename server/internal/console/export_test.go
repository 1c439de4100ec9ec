package console

import (
	"errors"
	"time"

	"sanpoint.app/server/internal/audit"
)

// Anyone is the role of a route that needs no session.
const Anyone = anyone

// ListRouteRoles returns the lowest role of every route, by pattern.
func ListRouteRoles() map[string]audit.Role {
	roles := map[string]audit.Role{}
	for _, route := range new(console).listRoutes() {
		roles[route.pattern] = route.role
	}
	return roles
}

// ParseAllTemplates parses every page in every language.
func ParseAllTemplates() error {
	locales, err := newLocales(time.UTC)
	for _, load := range indexTemplates(locales) {
		_, parseErr := load()
		err = errors.Join(err, parseErr)
	}
	return err
}
