package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/services"
)

// createAdmin prints a link instead of taking a password, which would stay in the shell's history.
func createAdmin(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("sanpoint create-admin", flag.ExitOnError)
	email := flags.String("email", "", "email address to sign in with")
	name := flags.String("name", "", "name shown to other staff")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if *email == "" || *name == "" || flags.NArg() > 0 {
		return errors.New(`usage: sanpoint create-admin -email ADDRESS -name "NAME"`)
	}
	settings, err := config.Load()
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings.DatabaseURL, 1)
	if err != nil {
		return err
	}
	defer database.Pool.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}

	all := services.New(services.Dependencies{
		Config: settings, Database: database, Clock: calendar.NewClock(time.Now, settings.ProgramTimeZone),
	})
	link, err := all.Staff.CreateAdmin(ctx, *email, *name)
	if err != nil {
		return err
	}
	fmt.Printf("Open this link before %s to choose a password. It works once.\n%s\n", link.ExpiresAt.Format("2006-01-02 15:04 MST"), link.URL)
	return nil
}
