package main

import (
	"context"
	"errors"
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/dev/harness"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres"
)

const (
	initialPoints = 1_000_000
	uploadedDays  = 7
	// The server accepts 100 walks an hour from one resident, retries included.
	maxWalkCount = 20
	requestPause = 30 * time.Millisecond
)

// resident writes like a phone: it repeats each request until the server acknowledges it.
// The counts are of acknowledged writes.
type resident struct {
	session       oapi.Session
	steps         int
	recordCount   int
	walkCount     int
	exchangeCount int
}

// traffic counts the requests of all residents.
type traffic struct {
	uploadCount   atomic.Int64
	exchangeCount atomic.Int64
	writeCount    atomic.Int64
	retryCount    atomic.Int64
}

func (s *scenario) registerResident(ctx context.Context) (*resident, error) {
	var r resident
	if err := s.sendUntilAcknowledged(ctx, harness.Request{Method: "POST", Path: "/register", Body: harness.NewRegistration(), Result: &r.session}); err != nil {
		return nil, err
	}
	return &r, s.Database.InTx(ctx, func(tx postgres.Tx) error {
		account, err := ledger.Lock(ctx, tx, r.session.Profile.ID, s.Clock.Now())
		if err == nil {
			_, err = account.Append(ctx, ledger.Entry{Kind: ledger.KindCorrection, Amount: initialPoints})
		}
		return err
	})
}

// sendUntilAcknowledged retries on a random replica after a lost connection or a 503. Any other
// status, such as 401 or 500, fails the test.
func (s *scenario) sendUntilAcknowledged(ctx context.Context, request harness.Request) error {
	request.IdempotencyKey = uuid.New()
	for ctx.Err() == nil {
		err := harness.Send(ctx, s.replicas[rand.IntN(len(s.replicas))].URL, request)
		if refusal, ok := errors.AsType[harness.StatusError](err); err == nil || (ok && refusal.Status != http.StatusServiceUnavailable) {
			return err
		}
		s.retryCount.Add(1)
		time.Sleep(100 * time.Millisecond)
	}
	return ctx.Err()
}

func (s *scenario) writeOnce(ctx context.Context, r *resident) error {
	today := calendar.Date(s.startTime)
	send := func(method, path string, body any) error {
		defer s.writeCount.Add(1)
		return s.sendUntilAcknowledged(ctx, harness.Request{Method: method, Path: path, Token: r.session.Token, Body: body})
	}
	switch choice := rand.IntN(10); {
	case choice < 2:
		defer s.exchangeCount.Add(1)
		r.exchangeCount++
		return send("POST", "/exchanges", oapi.ExchangeRequest{OptionID: "a-cashless", Units: 1})
	case choice == 2 && rand.IntN(4) == 0:
		r.recordCount++
		return send("POST", "/health-records", harness.NewHealthRecord(uuid.New(), today.AddDate(0, 0, -r.recordCount)))
	case choice == 3 && r.walkCount < maxWalkCount && rand.IntN(4) == 0:
		r.walkCount++
		return send("POST", "/walks", harness.NewWalk(uuid.New()))
	default:
		defer s.uploadCount.Add(1)
		r.steps += 1 + rand.IntN(40)
		return send("PUT", "/activity", harness.NewUpload(today, uploadedDays, r.steps))
	}
}
