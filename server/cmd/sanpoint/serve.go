package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"golang.org/x/sync/errgroup"

	"sanpoint.app/server/internal/app"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/services"
)

func serve(ctx context.Context, settings config.Config) error {
	database, err := postgres.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer database.Pool.Close()

	files, err := openFileStore()
	if err != nil {
		return err
	}
	server, err := app.New(services.Dependencies{
		Config:   settings,
		Database: database,
		Clock:    calendar.NewClock(time.Now, settings.ProgramTimeZone),
		Logger:   slog.New(slog.NewJSONHandler(os.Stdout, nil)),
		Files:    files,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Live.Run(ctx) })
	group.Go(func() error { return app.Serve(ctx, listener, server.Handler) })
	group.Go(func() error { return server.RunJobs(ctx, "sanpoint") })
	return group.Wait()
}
