// Package app assembles the server. Both entry points and the tests call New.
package app

import (
	"context"
	"net/http"

	"sanpoint.app/server/internal/api"
	"sanpoint.app/server/internal/console"
	"sanpoint.app/server/internal/jobs"
	"sanpoint.app/server/internal/live"
	"sanpoint.app/server/internal/metrics"
	"sanpoint.app/server/internal/services"
	"sanpoint.app/server/internal/web"
)

// App is an assembled server that is not yet listening.
type App struct {
	Services *services.Services
	Handler  http.Handler
	Metrics  *metrics.Metrics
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
	consoleHandler, err := console.NewHandler(all)
	if err != nil {
		return nil, err
	}
	hub := live.NewHub(all.Database, all.Account, all.Logger)
	mux := http.NewServeMux()
	mux.Handle("GET /live", hub)
	mux.Handle("/console", consoleHandler)
	mux.Handle("/console/", consoleHandler)
	mux.Handle("/", apiHandler)

	statistics := metrics.New(all.Database.Pool)
	handler := web.WithObservation(all.Logger, statistics.ObserveRequest, mux)
	handler = web.WithClientAddress(all.Config.TrustedProxies, handler)
	return &App{Services: all, Live: hub, Metrics: statistics, Handler: withProbes(dependencies, handler)}, nil
}

// RunJobs schedules and executes the recurring jobs on queue until ctx is cancelled.
func (a *App) RunJobs(ctx context.Context, queue string) error {
	list := jobs.List(a.Services)
	for index, job := range list {
		list[index].Run = a.Metrics.InstrumentJob(job.Name, job.Run)
	}
	return jobs.Runner{
		Jobs:     list,
		RedisURL: a.Services.Config.RedisURL,
		Queue:    queue,
		Location: a.Services.Clock.Location(),
		Logger:   a.Services.Logger,
	}.Run(ctx)
}
