package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"time"

	"sanpoint.app/server/dev/harness"
	"sanpoint.app/server/internal/calendar"
)

const (
	pointsPerExchange = 500
	// A job whose worker was killed can hold its uniqueness lock for two minutes.
	catchUpTimeout = 4 * time.Minute
)

func (s *scenario) waitForLog(ctx context.Context, expected string) error {
	return harness.WaitUntil(ctx, catchUpTimeout, func() error {
		for _, replica := range s.replicas {
			if log, _ := os.ReadFile(replica.LogPath); bytes.Contains(log, []byte(expected)) {
				return nil
			}
		}
		return fmt.Errorf("no replica logged %s", expected)
	})
}

func (s *scenario) getImage(ctx context.Context) error {
	return harness.Send(ctx, s.replicas[0].URL, harness.Request{Method: "GET", Path: "/images/" + s.imageID.String()})
}

func (s *scenario) checkImageIsUnavailable(ctx context.Context) error {
	err := s.getImage(ctx)
	if refusal, ok := errors.AsType[harness.StatusError](err); !ok || refusal.Status != http.StatusServiceUnavailable {
		return errors.Join(errors.New("an image request did not get 503 while the file server was down"), err)
	}
	return nil
}

func (s *scenario) checkJobsCaughtUp(ctx context.Context) error {
	return harness.WaitUntil(ctx, catchUpTimeout, func() error {
		var unawardedCount, unsentCount int
		err := s.Database.Pool.QueryRow(ctx, `SELECT
			(SELECT count(*) FROM daily_activity WHERE earned_points > awarded_points AND date < $1),
			(SELECT count(*) FROM staff_links WHERE send_at IS NOT NULL)`, calendar.Date(s.startTime)).Scan(&unawardedCount, &unsentCount)
		if err == nil && (unawardedCount > 0 || unsentCount > 0 || s.MailServer.MessageCount.Load() == 0) {
			return fmt.Errorf("%d days are unawarded and %d invitations unsent", unawardedCount, unsentCount)
		}
		return err
	})
}

// checkWrites compares what the database holds for r with what the server acknowledged.
func (s *scenario) checkWrites(ctx context.Context, r *resident) error {
	type totals struct{ Steps, Records, Walks, Exchanges, Spent, StepPoints int }
	var stored totals
	err := s.Database.Pool.QueryRow(ctx, `SELECT
		(SELECT sum(steps) FROM daily_activity WHERE profile_id = $1),
		(SELECT count(*) FROM health_records WHERE profile_id = $1),
		(SELECT count(*) FROM walks WHERE profile_id = $1),
		(SELECT count(*) FROM exchanges WHERE profile_id = $1),
		(SELECT coalesce(-sum(amount), 0) FROM point_entries WHERE profile_id = $1 AND kind = 'exchange'),
		(SELECT coalesce(sum(amount), 0) FROM point_entries WHERE profile_id = $1 AND kind = 'steps' AND occurred_on < $2)`,
		r.session.Profile.ID, calendar.Date(s.startTime),
	).Scan(&stored.Steps, &stored.Records, &stored.Walks, &stored.Exchanges, &stored.Spent, &stored.StepPoints)
	expected := totals{
		Steps: r.steps * uploadedDays, Records: r.recordCount, Walks: r.walkCount, Exchanges: r.exchangeCount,
		Spent: r.exchangeCount * pointsPerExchange, StepPoints: min(r.steps/2000, 5) * (uploadedDays - 1),
	}
	if err == nil && stored != expected {
		return fmt.Errorf("profile %s has %+v, expected %+v", r.session.Profile.ID, stored, expected)
	}
	return err
}
