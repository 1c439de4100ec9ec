package main

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/postgres"
)

func resendSteps(ctx context.Context) error {
	databaseURL, err := config.LoadDatabaseURL()
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, databaseURL, 1)
	if err != nil {
		return err
	}
	defer database.Pool.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}

	if err := activity.NewService(database, calendar.NewClock(time.Now, time.UTC)).RequestResend(ctx); err != nil {
		return err
	}
	fmt.Println("Each phone will send its last 30 days of steps again when the app is next used.")
	return nil
}
