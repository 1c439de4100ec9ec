package standin

import (
	"context"
	"io"
	"os"
	"path/filepath"
)

// DirectoryStore is a filestore.Store in a local directory.
type DirectoryStore struct {
	Directory string
}

// Put implements filestore.Store.
func (s DirectoryStore) Put(_ context.Context, key, _ string, content []byte) error {
	path := filepath.Join(s.Directory, key)
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}

// Open implements filestore.Store.
func (s DirectoryStore) Open(_ context.Context, key string) (io.ReadCloser, error) {
	return os.OpenInRoot(s.Directory, key)
}
