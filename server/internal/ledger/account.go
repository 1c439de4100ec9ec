// Package ledger is the only writer of point entries. Every write goes through
// an Account, which exists only while its profile's row is locked.
package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Account is one resident's ledger within one transaction.
type Account struct {
	// Profile is the row as it was when the lock was granted.
	Profile db.Profile
	tx      postgres.Tx
	now     time.Time
}

// Lock locks the profile's row until tx ends. Take this lock before any other
// row lock, and lock several profiles in ID order. now is in the program time zone.
func Lock(ctx context.Context, tx postgres.Tx, profileID uuid.UUID, now time.Time) (Account, error) {
	profile, err := tx.LockProfile(ctx, profileID)
	if postgres.IsNoRows(err) {
		return Account{}, problem.New(problem.NotFound, "profile does not exist")
	}
	if err != nil {
		return Account{}, fmt.Errorf("lock profile: %w", err)
	}
	return Account{Profile: profile, tx: tx, now: now}, nil
}

// RequireActive refuses a suspended account, which can neither earn nor exchange.
func (a Account) RequireActive() error {
	if a.Profile.SuspendedAt != nil {
		return problem.New(problem.AccountSuspended, "account is suspended")
	}
	return nil
}

// GetBalance returns the sum of the confirmed entries of fiscalYear.
func (a Account) GetBalance(ctx context.Context, fiscalYear int) (int, error) {
	balance, err := a.tx.GetBalance(ctx, db.GetBalanceParams{ProfileID: a.Profile.ID, FiscalYear: fiscalYear})
	if err != nil {
		return 0, fmt.Errorf("get balance of fiscal year %d: %w", fiscalYear, err)
	}
	return balance, nil
}

// Append writes entry and returns its ID. It refuses an entry that would take
// the balance of its fiscal year below zero.
func (a Account) Append(ctx context.Context, entry Entry) (uuid.UUID, error) {
	params := entry.toParams(a.Profile, a.now)
	if entry.Amount < 0 {
		balance, err := a.GetBalance(ctx, params.FiscalYear)
		if err != nil {
			return uuid.Nil, err
		}
		if balance+entry.Amount < 0 {
			return uuid.Nil, problem.New(problem.NotEnoughPoints, "balance %d is below the required %d points", balance, -entry.Amount)
		}
	}
	if err := a.tx.CreatePointEntry(ctx, params); err != nil {
		return uuid.Nil, fmt.Errorf("create %s entry: %w", entry.Kind, err)
	}
	return params.ID, nil
}

// Confirm moves a pending entry into the current fiscal year's balance.
func (a Account) Confirm(ctx context.Context, entryID uuid.UUID) error {
	rowCount, err := a.tx.ConfirmPointEntry(ctx, db.ConfirmPointEntryParams{
		ID: entryID, ProfileID: a.Profile.ID,
		Now: a.now, Today: calendar.Date(a.now), FiscalYear: calendar.FiscalYear(a.now),
	})
	return checkSettled(entryID, rowCount, err)
}

// Void cancels a pending entry.
func (a Account) Void(ctx context.Context, entryID uuid.UUID) error {
	rowCount, err := a.tx.VoidPointEntry(ctx, db.VoidPointEntryParams{ID: entryID, ProfileID: a.Profile.ID, Now: a.now})
	return checkSettled(entryID, rowCount, err)
}

func checkSettled(entryID uuid.UUID, rowCount int64, err error) error {
	if err != nil {
		return fmt.Errorf("settle entry %s: %w", entryID, err)
	}
	if rowCount == 0 {
		return problem.New(problem.Conflict, "entry %s is not pending", entryID)
	}
	return nil
}
