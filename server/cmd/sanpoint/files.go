package main

import (
	"github.com/caarlos0/env/v11"

	"sanpoint.app/server/internal/filestore"
)

// openFileStore returns the store that the S3_ settings locate.
func openFileStore() (*filestore.S3Store, error) {
	settings, err := env.ParseAs[filestore.S3Config]()
	if err != nil {
		return nil, err
	}
	return filestore.NewS3Store(settings)
}
