// Command sanpoint is the production entry point of the Sanpoint server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/postgres"
)

const usage = `usage: sanpoint COMMAND

Commands:
  serve    serve the API and the console, and run the jobs
  migrate  bring the database schema up to date`

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Load()
	if err != nil {
		return err
	}
	switch arguments[0] {
	case "serve":
		return serve(ctx, settings)
	case "migrate":
		return postgres.Migrate(settings.DatabaseURL)
	default:
		return errors.New(usage)
	}
}
