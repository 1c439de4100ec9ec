// Command faults runs two replicas of the production binary under mixed load, breaks each
// dependency in turn, and checks that nothing was lost. It starts a PostgreSQL and a Redis of its own.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"sync/atomic"
	"syscall"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"sanpoint.app/server/dev/harness"
)

const (
	timeLimit     = 12 * time.Minute
	residentCount = 16
)

type scenario struct {
	*harness.Deployment
	traffic
	cluster   *cluster
	replicas  [2]*harness.Replica
	residents [residentCount]*resident
	imageID   uuid.UUID
	startTime time.Time
}

func main() {
	directory, err := os.MkdirTemp("", "sanpoint-faults-")
	if err == nil {
		err = run(directory)
	}
	if err != nil {
		fmt.Fprintf(os.Stderr, "failed: %v\nThe logs are in %s\n", err, directory)
		os.Exit(1)
	}
	os.RemoveAll(directory)
}

func run(directory string) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	ctx, cancel := context.WithTimeout(ctx, timeLimit)
	defer cancel()

	var s scenario
	if s.cluster, err = startCluster(ctx, directory); err != nil {
		return err
	}
	defer s.cluster.crash()
	if s.Deployment, err = harness.NewDeployment(ctx, directory, s.cluster.databaseURL); err != nil {
		return err
	}
	defer s.Close()

	for _, step := range []func(context.Context) error{s.arrange, s.runLoadWithFaults, s.checkJobsCaughtUp, s.getImage} {
		if err := step(ctx); err != nil {
			return err
		}
	}
	for _, r := range s.residents {
		err = errors.Join(err, s.checkWrites(ctx, r))
	}
	if err == nil {
		fmt.Printf("passed: %d acknowledged writes exist exactly once after %d retries, with no 401 or 500, and the jobs caught up\n",
			s.writeCount.Load(), s.retryCount.Load())
	}
	return err
}

func (s *scenario) arrange(ctx context.Context) (err error) {
	s.startTime = s.Clock.Now()
	for index := range s.replicas {
		if s.replicas[index], err = s.StartReplica(ctx); err != nil {
			return err
		}
	}
	for index := range s.residents {
		if s.residents[index], err = s.registerResident(ctx); err != nil {
			return err
		}
	}
	s.imageID, err = s.Images.Save(ctx, harness.NewImage())
	return err
}

func (s *scenario) runLoadWithFaults(ctx context.Context) error {
	var isFinished atomic.Bool
	group, ctx := errgroup.WithContext(ctx)
	for _, r := range s.residents {
		group.Go(func() error {
			for !isFinished.Load() {
				if err := s.writeOnce(ctx, r); err != nil {
					return err
				}
				time.Sleep(requestPause)
			}
			return nil
		})
	}
	group.Go(func() error {
		defer isFinished.Store(true)
		return s.injectFaults(ctx)
	})
	return group.Wait()
}
