// Package services constructs the capability services that the API, the console and the jobs share.
package services

import (
	"log/slog"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/filestore"
	"sanpoint.app/server/internal/healthrecord"
	"sanpoint.app/server/internal/images"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/mail"
	"sanpoint.app/server/internal/mall"
	"sanpoint.app/server/internal/notice"
	"sanpoint.app/server/internal/participant"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/profile"
	"sanpoint.app/server/internal/program"
	"sanpoint.app/server/internal/ranking"
	"sanpoint.app/server/internal/ratelimit"
	"sanpoint.app/server/internal/report"
	"sanpoint.app/server/internal/staff"
	"sanpoint.app/server/internal/walk"
)

// Dependencies are the parts that an entry point chooses.
type Dependencies struct {
	Config   config.Config
	Database *postgres.Database
	Clock    calendar.Clock
	Logger   *slog.Logger
	Mail     mail.Sender
	Files    filestore.Store
}

// Services holds one service per capability.
type Services struct {
	Dependencies

	Account      *account.Service
	Activity     *activity.Service
	Audit        *audit.Log
	Checkup      *checkup.Service
	Event        *event.Service
	Images       *images.Service
	HealthRecord *healthrecord.Service
	Exchange     *exchange.Service
	Ledger       *ledger.Service
	Limiter      *ratelimit.Limiter
	Mall         *mall.Service
	Notice       *notice.Service
	Participant  *participant.Service
	Profile      *profile.Service
	Program      *program.Service
	Ranking      *ranking.Service
	Report       *report.Service
	Settings     *program.Settings
	Staff        *staff.Service
	Walk         *walk.Service
}

// New constructs every service.
func New(dependencies Dependencies) *Services {
	database, clock, settings := dependencies.Database, dependencies.Clock, dependencies.Config
	limiter := ratelimit.NewLimiter(database, clock, settings.HashKey)
	rankingService := ranking.NewService(database, clock)
	exchanges := exchange.NewService(database, clock, settings.EncryptionKeys, settings.HashKey)
	return &Services{
		Dependencies: dependencies,

		Account:      account.NewService(database, clock, limiter, settings.SessionKeys, settings.HashKey),
		Activity:     activity.NewService(database, clock),
		Audit:        audit.NewLog(database),
		Checkup:      checkup.NewService(database, clock),
		Event:        event.NewService(database, clock, limiter, settings.HashKey),
		Images:       images.NewService(database, clock, dependencies.Files, dependencies.Logger),
		HealthRecord: healthrecord.NewService(database, clock, limiter),
		Exchange:     exchanges,
		Ledger:       ledger.NewService(database, clock),
		Limiter:      limiter,
		Mall:         mall.NewService(database, clock),
		Notice:       notice.NewService(database, clock),
		Participant:  participant.NewService(database, clock),
		Profile:      profile.NewService(database, clock),
		Program:      program.NewService(database),
		Ranking:      rankingService,
		Report:       report.NewService(database, clock, rankingService),
		Settings:     program.NewSettings(database, clock),
		Staff:        staff.NewService(database, clock, limiter, exchanges, dependencies.Mail, settings.HashKey, settings.PublicURL),
		Walk:         walk.NewService(database, clock, limiter),
	}
}
