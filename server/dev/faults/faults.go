package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"time"

	"sanpoint.app/server/dev/harness"
	"sanpoint.app/server/dev/seed"
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/staff"
)

// requiredCount is how many uploads and exchanges show that residents are being served.
const requiredCount = 150

// injectFaults breaks and repairs each part in turn.
func (s *scenario) injectFaults(ctx context.Context) error {
	for _, fault := range []struct {
		name   string
		inject func(context.Context) error
	}{
		{"kill -9 the first replica", func(ctx context.Context) error { return s.killReplica(ctx, s.replicas[0]) }},
		{"crash and restart PostgreSQL", s.restartPostgres},
		{"flush Redis", s.flushRedis},
		{"stop Redis", s.stopRedis},
		{"stop the mail and file servers", s.stopMailAndFiles},
		{"kill -9 the second replica", func(ctx context.Context) error { return s.killReplica(ctx, s.replicas[1]) }},
	} {
		fmt.Println("fault:", fault.name)
		if err := errors.Join(s.waitForTraffic(ctx), fault.inject(ctx)); err != nil {
			return fmt.Errorf("%s: %w", fault.name, err)
		}
	}
	return s.waitForTraffic(ctx)
}

func (s *scenario) waitForTraffic(ctx context.Context) error {
	uploadCount, exchangeCount := s.uploadCount.Load(), s.exchangeCount.Load()
	return harness.WaitUntil(ctx, time.Minute, func() error {
		if s.uploadCount.Load() < uploadCount+requiredCount || s.exchangeCount.Load() < exchangeCount+requiredCount {
			return errors.New("residents cannot sync and exchange")
		}
		return nil
	})
}

func (s *scenario) killReplica(ctx context.Context, replica *harness.Replica) error {
	replica.Stop(os.Kill)
	return errors.Join(s.waitForTraffic(ctx), replica.Start())
}

func (s *scenario) restartPostgres(ctx context.Context) error {
	s.cluster.crash()
	s.Database.Pool.Reset()
	return s.cluster.startAndWait(ctx)
}

func (s *scenario) flushRedis(ctx context.Context) error {
	host, port, _ := net.SplitHostPort(s.Redis.Address)
	return exec.CommandContext(ctx, "redis-cli", "-e", "-h", host, "-p", port, "FLUSHALL").Run()
}

func (s *scenario) stopRedis(ctx context.Context) error {
	s.Redis.Stop(os.Kill)
	return errors.Join(s.waitForTraffic(ctx), s.Redis.Start())
}

// stopMailAndFiles keeps both down until the server has failed to send an invitation.
func (s *scenario) stopMailAndFiles(ctx context.Context) error {
	s.MailServer.Stop()
	s.FileServer.Stop()
	_, inviteErr := s.Staff.Invite(ctx, seed.GetStaffActor(audit.Admin, ""), "invited@aoba.example",
		staff.Details{Name: "Invited operator", Role: audit.Operator, Municipality: "A"})
	return errors.Join(inviteErr, s.waitForLog(ctx, `"job":"send-staff-links"`), s.checkImageIsUnavailable(ctx),
		s.waitForTraffic(ctx), s.MailServer.Start(), s.FileServer.Start())
}
