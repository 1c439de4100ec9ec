package main

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"time"

	"github.com/jackc/pgx/v5"

	"sanpoint.app/server/dev/harness"
)

// cluster is a private PostgreSQL server, which the test may crash.
type cluster struct {
	harness.Process
	databaseURL string
}

func startCluster(ctx context.Context, directory string) (*cluster, error) {
	output, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return nil, fmt.Errorf("find PostgreSQL's programs with pg_config: %w", err)
	}
	dataDirectory := filepath.Join(directory, "postgres")
	attributes, err := createDataDirectory(dataDirectory)
	if err != nil {
		return nil, err
	}
	newCommand := func(program string, arguments ...string) *exec.Cmd {
		command := exec.Command(filepath.Join(strings.TrimSpace(string(output)), program), append(arguments, "-D", dataDirectory)...)
		command.SysProcAttr, command.Dir = attributes, dataDirectory
		return command
	}
	if output, err := newCommand("initdb", "--auth=trust", "--username=postgres", "--encoding=UTF8").CombinedOutput(); err != nil {
		return nil, fmt.Errorf("run initdb: %w: %s", err, output)
	}

	address := harness.ReserveAddress()
	host, port, _ := net.SplitHostPort(address)
	server := &cluster{databaseURL: "postgres://postgres@" + address + "/postgres"}
	server.LogPath = filepath.Join(directory, "postgres.log")
	server.NewCommand = func() *exec.Cmd { return newCommand("postgres", "-h", host, "-p", port, "-k", "") }
	return server, server.startAndWait(ctx)
}

// createDataDirectory returns the attributes to run PostgreSQL with: it refuses to run as root.
func createDataDirectory(path string) (*syscall.SysProcAttr, error) {
	if err := os.Mkdir(path, 0o700); err != nil || os.Geteuid() != 0 {
		return &syscall.SysProcAttr{}, err
	}
	owner, err := user.Lookup("nobody")
	if err != nil {
		return nil, err
	}
	userID, _ := strconv.Atoi(owner.Uid)
	groupID, _ := strconv.Atoi(owner.Gid)
	if err := os.Chmod(filepath.Dir(path), 0o711); err != nil {
		return nil, err
	}
	return &syscall.SysProcAttr{Credential: &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}}, os.Chown(path, userID, groupID)
}

func (c *cluster) startAndWait(ctx context.Context) error {
	if err := c.Start(); err != nil {
		return err
	}
	return harness.WaitUntil(ctx, time.Minute, func() error {
		connection, err := pgx.Connect(ctx, c.databaseURL)
		if err != nil {
			return err
		}
		return connection.Close(ctx)
	})
}

// crash stops the server without a checkpoint, so the next start runs crash recovery.
func (c *cluster) crash() {
	c.Stop(syscall.SIGQUIT)
}
