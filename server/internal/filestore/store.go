// Package filestore keeps uploaded files.
package filestore

import (
	"context"
	"io"
)

// Store keeps file contents by key.
type Store interface {
	Put(ctx context.Context, key, contentType string, content []byte) error
	Open(ctx context.Context, key string) (io.ReadCloser, error)
}
