// Package app assembles the server. Both entry points and the tests call New.
package app

import (
	"context"
	"net/http"

	"sanpoint.app/server/internal/api"
	"sanpoint.app/server/internal/jobs"
	"sanpoint.app/server/internal/live"
	"sanpoint.app/server/internal/services"
	"sanpoint.app/server/internal/web"
)

// App is an assembled server that is not yet listening.
type App struct {
	Services *services.Services
	Handler  http.Handler
	// Live must be running for Handler to accept WebSockets.
	Live *live.Hub
}

// New assembles the server from dependencies.
func New(dependencies services.Dependencies) (*App, error) {
	all := services.New(dependencies)
	apiHandler, err := api.NewHandler(all)
	if err != nil {
		return nil, err
	}
	hub := live.NewHub(all.Database, all.Account, all.Logger)
	mux := http.NewServeMux()
	mux.Handle("GET /live", hub)
	mux.Handle("/", apiHandler)
	return &App{Services: all, Live: hub, Handler: web.WithClientAddress(dependencies.Config.TrustedProxies, mux)}, nil
}

// RunJobs schedules and executes the recurring jobs on queue until ctx is cancelled.
func (a *App) RunJobs(ctx context.Context, queue string) error {
	return jobs.Runner{
		Jobs:     jobs.List(a.Services),
		RedisURL: a.Services.Config.RedisURL,
		Queue:    queue,
		Location: a.Services.Clock.Location(),
		Logger:   a.Services.Logger,
	}.Run(ctx)
}
