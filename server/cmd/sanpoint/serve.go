package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"golang.org/x/sync/errgroup"

	"sanpoint.app/server/internal/app"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/logging"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/services"
)

func serve(ctx context.Context) error {
	settings, settingsErr := config.Load()
	files, filesErr := openFileStore()
	mailSender, mailErr := newMailSender()
	if err := errors.Join(settingsErr, filesErr, mailErr); err != nil {
		return err
	}
	logger := logging.NewLogger(os.Stdout, settings.LogLevel)
	// net/http reports its own errors through the default logger.
	slog.SetDefault(logger)

	database, err := postgres.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer database.Pool.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}

	server, err := app.New(services.Dependencies{
		Config:   settings,
		Database: database,
		Clock:    calendar.NewClock(time.Now, settings.ProgramTimeZone),
		Logger:   logger,
		Mail:     mailSender,
		Files:    files,
	})
	if err != nil {
		return err
	}
	return runUntilCancelled(ctx, server)
}

// runUntilCancelled runs the listeners and the background work. A failure of one stops the others.
func runUntilCancelled(ctx context.Context, server *app.App) error {
	settings, logger := server.Services.Config, server.Services.Logger
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	if settings.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		group.Go(func() error { return app.Serve(ctx, metricsListener, server.Metrics.NewHandler()) })
	}
	group.Go(func() error { return server.Live.Run(ctx) })
	group.Go(func() error { return app.Serve(ctx, listener, server.Handler) })
	group.Go(func() error { return server.RunJobs(ctx, "sanpoint") })

	logger.Info("server started", "address", listener.Addr().String())
	defer logger.Info("server stopped")
	return group.Wait()
}
