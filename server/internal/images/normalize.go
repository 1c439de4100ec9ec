package images

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"sanpoint.app/server/internal/problem"
)

// The limits of an upload. MaxPixels admits a 24-megapixel phone photo.
const (
	MaxBytes  = 10 << 20
	MaxPixels = 25_000_000
)

// FieldName is the form field that the refusals name.
const FieldName = "image"

const (
	contentType   = "image/jpeg"
	maxStoredSide = 1600
	jpegQuality   = 85
)

// The refusals of an upload.
var (
	ErrTooLarge        = problem.InvalidField(FieldName, "image_too_large", "image must be at most %d bytes", MaxBytes)
	ErrUnsupportedType = problem.InvalidField(FieldName, "image_unsupported", "image must be an undamaged JPEG, PNG or WebP file")
	ErrTooManyPixels   = problem.InvalidField(FieldName, "image_too_many_pixels", "image must have at most %d pixels", MaxPixels)
)

// normalizeImage re-encodes original as an upright JPEG of at most maxStoredSide
// pixels a side. That drops its metadata, such as where a photo was taken.
func normalizeImage(original []byte) ([]byte, error) {
	if err := checkLimits(original); err != nil {
		return nil, err
	}
	decoded, err := imaging.Decode(bytes.NewReader(original), imaging.AutoOrientation(true))
	if err != nil || decoded.Bounds().Empty() {
		return nil, ErrUnsupportedType
	}
	fitted := imaging.Fit(decoded, maxStoredSide, maxStoredSide, imaging.CatmullRom)
	// A white background keeps a transparent drawing legible in dark mode.
	background := imaging.New(fitted.Bounds().Dx(), fitted.Bounds().Dy(), color.White)

	var encoded bytes.Buffer
	err = imaging.Encode(&encoded, imaging.Overlay(background, fitted, image.Point{}, 1), imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	if err != nil {
		return nil, fmt.Errorf("encode image: %w", err)
	}
	return encoded.Bytes(), nil
}

// checkLimits reads only the header, so a small file that claims a huge canvas is never decoded.
func checkLimits(original []byte) error {
	if len(original) > MaxBytes {
		return ErrTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(original))
	if err != nil || !slices.Contains([]string{"jpeg", "png", "webp"}, format) {
		return ErrUnsupportedType
	}
	if header.Width*header.Height > MaxPixels {
		return ErrTooManyPixels
	}
	return nil
}
