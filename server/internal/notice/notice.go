// Package notice holds the notices that staff publish, and which of them each resident has read.
package notice

import (
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// The statuses of a notice. Residents see only a published one, and withdrawal is final.
const (
	StatusDraft     = "draft"
	StatusScheduled = "scheduled"
	StatusPublished = "published"
	StatusWithdrawn = "withdrawn"
)

var errNotFound = problem.New(problem.NotFound, "no visible notice has this id")

// Service manages notices.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// GetAudience returns the municipality that notice is for, or "" for both.
func GetAudience(notice db.Notice) string {
	if notice.Municipality == nil {
		return ""
	}
	return *notice.Municipality
}
