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
  serve         serve the API and the console, and run the jobs
  migrate       bring the database schema up to date
  create-admin  create an administrator, or restore one's access: -email ADDRESS -name NAME
  reencrypt     move every gift code to the first key of ENCRYPTION_KEYS
  resend-steps  after a restore, ask phones to send their recent steps again`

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
	switch arguments[0] {
	case "serve":
		return serve(ctx)
	case "migrate":
		return migrate()
	case "create-admin":
		return createAdmin(ctx, arguments[1:])
	case "reencrypt":
		return reencrypt(ctx)
	case "resend-steps":
		return resendSteps(ctx)
	default:
		return errors.New(usage)
	}
}

func migrate() error {
	databaseURL, err := config.LoadDatabaseURL()
	if err != nil {
		return err
	}
	if err := postgres.Migrate(databaseURL); err != nil {
		return fmt.Errorf("migrate the database of DATABASE_URL: %w", err)
	}
	fmt.Println("The database schema is up to date.")
	return nil
}
