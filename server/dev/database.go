package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"sanpoint.app/server/dev/seed"
	"sanpoint.app/server/dev/standin"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/services"
)

// prepareDatabase creates the database of databaseURL when it is missing, migrates it, and returns its name.
func prepareDatabase(ctx context.Context, databaseURL string) (string, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return "", fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)

	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		return "", fmt.Errorf("look up database %s: %w", name, err)
	}
	if !exists {
		if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
			return "", fmt.Errorf("create database %s: %w", name, err)
		}
	}
	return name, postgres.Migrate(databaseURL)
}

// loadData fills a database that has no program yet.
func loadData(ctx context.Context, services *services.Services, clock *standin.Clock, data string) error {
	municipalities, err := services.Program.ListOpenMunicipalities(ctx)
	if err != nil || len(municipalities) > 0 {
		return err
	}
	if err := seed.LoadProgram(ctx, services.Database); err != nil {
		return err
	}
	if err := seed.LoadStaff(ctx, services); err != nil {
		return err
	}
	if data != "demo" {
		return nil
	}
	fmt.Println("Loading demo data")
	return seed.LoadDemo(ctx, services, clock)
}
