package console

import (
	"github.com/google/uuid"

	"sanpoint.app/server/internal/images"
)

// maxImageFormBytes is the body limit of a form with the "imageField" part.
const maxImageFormBytes = images.MaxBytes + defaultMaxBodyBytes

// storedImageField holds the ID of the image that the form shows.
const storedImageField = "imageId"

// setDefaultImage shows a record's image, which may be nil, in the "imageField" part.
func (f *form) setDefaultImage(id *uuid.UUID) {
	if id != nil {
		f.setDefault(storedImageField, id)
	}
}

// saveFormImage returns the image that the "imageField" part ends up with: a new
// upload, the one it showed, or nil. A browser cannot refill a file input, so a
// refused form shows the upload as its stored image.
func (r *request) saveFormImage() (*uuid.UUID, error) {
	if upload := r.form.getFile(images.FieldName); upload != nil {
		id, err := r.console.services.Images.Save(r.ctx, upload)
		if err != nil {
			return nil, err
		}
		r.form.values.Set(storedImageField, id.String())
		r.form.values.Del("removeImage")
		return &id, nil
	}
	if r.form.getText(storedImageField) == "" || r.form.getBool("removeImage") {
		return nil, nil
	}
	stored, err := r.console.services.Images.Get(r.ctx, r.form.getID(storedImageField))
	if err != nil {
		return nil, err
	}
	return &stored.ID, nil
}
