// Package staff holds the console's accounts: their sessions, passwords, roles and mail.
package staff

import (
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/mail"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/ratelimit"
	"sanpoint.app/server/internal/secret"
)

// Service authenticates and manages staff.
type Service struct {
	database  *postgres.Database
	clock     calendar.Clock
	limiter   *ratelimit.Limiter
	exchanges *exchange.Service
	sender    mail.Sender
	hashKey   secret.Key
	publicURL string
}

// NewService returns a Service whose mail links to the console at publicURL.
func NewService(database *postgres.Database, clock calendar.Clock, limiter *ratelimit.Limiter, exchanges *exchange.Service, sender mail.Sender, hashKey secret.Key, publicURL string) *Service {
	return &Service{
		database: database, clock: clock, limiter: limiter, exchanges: exchanges,
		sender: sender, hashKey: hashKey, publicURL: publicURL,
	}
}

// Member is a staff account without its password hash.
type Member struct {
	ID    uuid.UUID
	Email string
	Name  string
	Role  audit.Role
	// Municipality is empty for an admin.
	Municipality string
	IsActive     bool
	// HasPassword is false until the invitation is accepted.
	HasPassword bool
}

// Actor returns m as the actor of an operation.
func (m Member) Actor() audit.Actor {
	return audit.Actor{StaffID: m.ID, Role: m.Role, Municipality: m.Municipality}
}

func toMember(row db.Staff) Member {
	member := Member{
		ID: row.ID, Email: row.Email, Name: row.Name, Role: audit.Role(row.Role),
		IsActive: row.Active, HasPassword: row.PasswordHash != nil,
	}
	if row.Municipality != nil {
		member.Municipality = *row.Municipality
	}
	return member
}

// foldText removes differences of letter case, character width and surrounding spaces.
func foldText(text string) string {
	return strings.ToLower(strings.TrimSpace(norm.NFKC.String(text)))
}
