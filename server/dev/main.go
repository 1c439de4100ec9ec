// Command dev runs the server for development and end-to-end tests, with a
// settable clock, a mail logger, a local file store and demo data.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"sanpoint.app/server/dev/standin"
	"sanpoint.app/server/internal/app"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/services"
)

type options struct {
	listenAddress string
	data          string
	startTime     time.Time
	runsJobs      bool
}

func main() {
	var opts options
	flag.StringVar(&opts.listenAddress, "listen", "127.0.0.1:8080", "address to listen on; port 0 picks a free port")
	flag.StringVar(&opts.data, "data", "demo", "what to load into a new database: demo, or program for settings and staff only")
	flag.TextVar(&opts.startTime, "time", time.Now(), "RFC 3339 time at which the clock starts")
	flag.BoolVar(&opts.runsJobs, "jobs", true, "run the jobs on their schedules, which needs Redis")
	flag.Parse()
	if err := run(opts); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(opts options) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	listener, err := net.Listen("tcp", opts.listenAddress)
	if err != nil {
		return err
	}
	settings := standin.NewConfig()
	settings.PublicURL = fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port)
	databaseName, err := prepareDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer database.Pool.Close()

	clock := &standin.Clock{}
	clock.Set(opts.startTime)
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	mailLogger := &standin.MailLogger{Logger: logger}
	server, err := app.New(services.Dependencies{
		Config:   settings,
		Database: database,
		Clock:    calendar.NewClock(clock.Now, settings.ProgramTimeZone),
		Logger:   logger,
		Mail:     mailLogger,
		Files:    standin.DirectoryStore{Directory: filepath.Join(os.TempDir(), fmt.Sprintf("%s-files-%d", databaseName, os.Getuid()))},
	})
	if err != nil {
		return err
	}
	if err := loadData(ctx, server.Services, clock, opts.data); err != nil {
		return err
	}

	fmt.Printf("API: %s\nConsole: %s/console\n", settings.PublicURL, settings.PublicURL)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Live.Run(ctx) })
	group.Go(func() error {
		return app.Serve(ctx, listener, controls{server: server, clock: clock, mail: mailLogger}.newHandler())
	})
	if opts.runsJobs {
		group.Go(func() error { return server.RunJobs(ctx, databaseName) })
	}
	return group.Wait()
}
