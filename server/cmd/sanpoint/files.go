package main

import (
	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/filestore"
)

// openFileStore returns the store that the S3_ settings locate.
func openFileStore() (*filestore.S3Store, error) {
	settings, err := config.Parse[filestore.S3Config]()
	if err != nil {
		return nil, err
	}
	return filestore.NewS3Store(settings)
}
