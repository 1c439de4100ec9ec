// Package images checks, stores and serves the pictures of notices and events.
package images

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"sync"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/filestore"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// Service stores and opens images. An image never changes after it is saved.
type Service struct {
	database *postgres.Database
	clock    calendar.Clock
	files    filestore.Store
	logger   *slog.Logger
	// decodeMutex keeps one decoded upload in memory at a time; each can take 100 MB.
	decodeMutex sync.Mutex
}

// NewService returns a Service.
func NewService(database *postgres.Database, clock calendar.Clock, files filestore.Store, logger *slog.Logger) *Service {
	return &Service{database: database, clock: clock, files: files, logger: logger}
}

// File is an open image. The caller closes Content.
type File struct {
	db.Image
	Content io.ReadCloser
}

// Save checks upload, stores a copy sized for phones and returns its ID. It
// returns ErrTooLarge, ErrUnsupportedType or ErrTooManyPixels for a refused file.
// Call it outside a transaction.
func (s *Service) Save(ctx context.Context, upload []byte) (uuid.UUID, error) {
	s.decodeMutex.Lock()
	content, err := normalizeImage(upload)
	s.decodeMutex.Unlock()
	if err != nil {
		return uuid.Nil, err
	}

	// The ID is random because knowing it is all that a download needs.
	id := uuid.New()
	if err := s.files.Put(ctx, formatKey(id), contentType, content); err != nil {
		return uuid.Nil, s.reportStoreFault(ctx, err)
	}
	err = s.database.CreateImage(ctx, db.CreateImageParams{ID: id, ContentType: contentType, SizeBytes: len(content), CreatedAt: s.clock.Now()})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create image: %w", err)
	}
	return id, nil
}

// Get returns the record of the image with id.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (db.Image, error) {
	image, err := s.database.GetImage(ctx, id)
	if postgres.IsNoRows(err) {
		return db.Image{}, problem.New(problem.NotFound, "no image has this id")
	}
	if err != nil {
		return db.Image{}, fmt.Errorf("get image: %w", err)
	}
	return image, nil
}

// Open returns the image with id and its content.
func (s *Service) Open(ctx context.Context, id uuid.UUID) (File, error) {
	image, err := s.Get(ctx, id)
	if err != nil {
		return File{}, err
	}
	content, err := s.files.Open(ctx, formatKey(id))
	if err != nil {
		return File{}, s.reportStoreFault(ctx, err)
	}
	return File{Image: image, Content: content}, nil
}

func (s *Service) reportStoreFault(ctx context.Context, err error) error {
	s.logger.WarnContext(ctx, "file store failed", "error", err)
	return problem.New(problem.Unavailable, "the file store is temporarily unavailable")
}

func formatKey(id uuid.UUID) string {
	return "images/" + id.String()
}
