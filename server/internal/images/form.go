package images

import (
	"context"
	"fmt"
	"mime/multipart"

	"github.com/google/uuid"
)

// SaveFromForm saves the file in the FieldName field of form. It returns nil when no file was chosen.
func (s *Service) SaveFromForm(ctx context.Context, form *multipart.Form) (*uuid.UUID, error) {
	if form == nil || len(form.File[FieldName]) == 0 {
		return nil, nil
	}
	upload, err := form.File[FieldName][0].Open()
	if err != nil {
		return nil, fmt.Errorf("open upload: %w", err)
	}
	defer upload.Close()
	id, err := s.Save(ctx, upload)
	if err != nil {
		return nil, err
	}
	return &id, nil
}
