package main

import (
	"context"
	"fmt"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/postgres"
)

func reencrypt(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings.DatabaseURL, 1)
	if err != nil {
		return err
	}
	defer database.Pool.Close()

	service := exchange.NewService(database, calendar.NewClock(time.Now, settings.ProgramTimeZone), settings.EncryptionKeys, settings.HashKey)
	codeCount, err := service.Reencrypt(ctx)
	if err != nil {
		return fmt.Errorf("re-encrypt gift codes (%d done): %w", codeCount, err)
	}
	fmt.Printf("Re-encrypted %d gift codes. Every code now uses the first key of ENCRYPTION_KEYS.\n", codeCount)
	return nil
}
