// Package harness runs the production binary and its dependencies on loopback,
// for the benchmark and the fault test.
package harness

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"time"
)

// Process is a child process that can be started again with the same command.
type Process struct {
	// NewCommand is called for each start.
	NewCommand func() *exec.Cmd
	LogPath    string
	command    *exec.Cmd
}

// Start runs the command with its output appended to LogPath.
func (p *Process) Start() error {
	logFile, err := os.OpenFile(p.LogPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()
	command := p.NewCommand()
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return err
	}
	p.command = command
	return nil
}

// Stop sends signal and waits for the exit. It does nothing when the process is not running.
func (p *Process) Stop(signal os.Signal) {
	if p.command != nil {
		_ = p.command.Process.Signal(signal)
		_ = p.command.Wait() // The exit status is that of the signal.
		p.command = nil
	}
}

// PID returns the ID of the running process.
func (p *Process) PID() int {
	return p.command.Process.Pid
}

// ReserveAddress returns a loopback address that is free now.
func ReserveAddress() string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		panic(err)
	}
	defer listener.Close()
	return listener.Addr().String()
}

// WaitUntil calls check every 50 ms until it returns nil, and otherwise returns its last error.
func WaitUntil(ctx context.Context, timeout time.Duration, check func() error) error {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for {
		err := check()
		if err == nil {
			return nil
		}
		select {
		case <-ctx.Done():
			return fmt.Errorf("after %s: %w", timeout, err)
		case <-time.After(50 * time.Millisecond):
		}
	}
}

// Redis is a private Redis server that keeps nothing on disk.
type Redis struct {
	Process
	Address string
}

// StartRedis starts redis-server from PATH.
func StartRedis(directory string) (*Redis, error) {
	redis := &Redis{Address: ReserveAddress()}
	host, port, _ := net.SplitHostPort(redis.Address)
	redis.LogPath = filepath.Join(directory, "redis.log")
	redis.NewCommand = func() *exec.Cmd {
		return exec.Command("redis-server", "--bind", host, "--port", port, "--save", "", "--dir", directory)
	}
	return redis, redis.Start()
}
