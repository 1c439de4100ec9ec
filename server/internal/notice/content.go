package notice

import (
	"slices"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/program"
)

// The limits of a notice's text, in Unicode code points.
const (
	MaxTitleLength = 100
	MaxBodyLength  = 5000
)

// Content is what staff write.
type Content struct {
	// Municipality is empty for both municipalities.
	Municipality string
	Title        string
	Body         string
	ImageID      *uuid.UUID
}

// normalize returns c as it is stored, or an error that names every invalid field.
func (c Content) normalize() (Content, error) {
	var invalid problem.FieldErrors
	if c.Municipality != "" && !slices.Contains(program.MunicipalityCodes, c.Municipality) {
		invalid.Add("municipality", problem.Invalid, "municipality must be A, B or empty")
	}
	c.Title = invalid.RequireLine("title", c.Title, MaxTitleLength)
	c.Body = invalid.RequireText("body", c.Body, MaxBodyLength)
	return c, invalid.Err()
}

func (c Content) getMunicipalityColumn() *string {
	if c.Municipality == "" {
		return nil
	}
	return &c.Municipality
}
