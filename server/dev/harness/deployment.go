package harness

import (
	"context"
	"encoding/base64"
	"fmt"
	"log/slog"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"sanpoint.app/server/dev/seed"
	"sanpoint.app/server/dev/standin"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/services"
)

const bucketName = "sanpoint"

// Deployment is a database with the demo program and staff, and what its replicas share.
type Deployment struct {
	// Services acts on the same database from this process, to arrange and inspect data.
	*services.Services
	Redis      *Redis
	MailServer *MailServer
	FileServer *FileServer
	directory  string
	replicas   []*Replica
}

// Replica is one process of the production binary.
type Replica struct {
	Process
	URL string
}

// NewDeployment builds the production binary into directory and prepares the empty database at databaseURL.
func NewDeployment(ctx context.Context, directory, databaseURL string) (*Deployment, error) {
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", directory, "./cmd/sanpoint").CombinedOutput(); err != nil {
		return nil, fmt.Errorf("build the server: %w: %s", err, output)
	}
	if err := postgres.Migrate(databaseURL); err != nil {
		return nil, err
	}
	settings := standin.NewConfig()
	settings.DatabaseURL = databaseURL
	database, err := postgres.Open(ctx, databaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	d := &Deployment{
		Services: services.New(services.Dependencies{
			Config:   settings,
			Database: database,
			Clock:    calendar.NewClock(time.Now, settings.ProgramTimeZone),
			Logger:   slog.Default(),
			Files:    standin.DirectoryStore{Directory: filepath.Join(directory, "files", bucketName)},
		}),
		MailServer: &MailServer{Address: ReserveAddress()},
		FileServer: &FileServer{Address: ReserveAddress(), Directory: filepath.Join(directory, "files")},
		directory:  directory,
	}
	for _, start := range []func() error{
		func() error { return seed.LoadProgram(ctx, database) },
		func() error { return seed.LoadStaff(ctx, d.Services) },
		d.MailServer.Start,
		d.FileServer.Start,
	} {
		if err := start(); err != nil {
			return nil, err
		}
	}
	d.Redis, err = StartRedis(directory)
	return d, err
}

// StartReplica starts the production binary with default settings and waits until it is ready.
func (d *Deployment) StartReplica(ctx context.Context) (*Replica, error) {
	address := ReserveAddress()
	replica := &Replica{URL: "http://" + address}
	replica.LogPath = filepath.Join(d.directory, fmt.Sprintf("replica-%d.log", len(d.replicas)))
	replica.NewCommand = func() *exec.Cmd {
		command := exec.Command(filepath.Join(d.directory, "sanpoint"), "serve")
		command.Env = append(d.listEnvironment(), "LISTEN_ADDRESS="+address, "PUBLIC_URL="+replica.URL)
		return command
	}
	d.replicas = append(d.replicas, replica)
	if err := replica.Start(); err != nil {
		return nil, err
	}
	return replica, WaitUntil(ctx, 30*time.Second, func() error {
		return Send(ctx, replica.URL, Request{Method: "GET", Path: "/program"})
	})
}

func (d *Deployment) listEnvironment() []string {
	encode := base64.StdEncoding.EncodeToString
	return []string{
		"DATABASE_URL=" + d.Config.DatabaseURL,
		"REDIS_URL=redis://" + d.Redis.Address,
		"SESSION_KEYS=" + encode(d.Config.SessionKeys[0][:]),
		"ENCRYPTION_KEYS=" + encode(d.Config.EncryptionKeys[0][:]),
		"HASH_KEY=" + encode(d.Config.HashKey[:]),
		// Lets each simulated resident have an address of their own for the rate limits.
		"TRUSTED_PROXIES=127.0.0.1/32",
		"SMTP_HOST=127.0.0.1", "SMTP_PORT=" + d.MailServer.getPort(), "SMTP_SECURITY=none", "MAIL_FROM=console@sanpoint.example",
		"S3_URL=http://" + d.FileServer.Address, "S3_BUCKET=" + bucketName, "S3_ACCESS_KEY=unused", "S3_SECRET_KEY=unused",
	}
}

// Close stops everything that the deployment started.
func (d *Deployment) Close() {
	for _, replica := range d.replicas {
		replica.Stop(os.Kill)
	}
	d.Redis.Stop(os.Kill)
	d.MailServer.Stop()
	d.FileServer.Stop()
	d.Database.Pool.Close()
}
