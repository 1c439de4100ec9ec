package images_test

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/dev/standin"
	"sanpoint.app/server/internal/images"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/testkit"
)

func encodePNG(t *testing.T, picture image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, picture))
	return encoded.Bytes()
}

func newCanvas(width, height int) image.Image {
	return image.NewGray(image.Rect(0, 0, width, height))
}

// encodeSidewaysPhoto returns a 40×20 JPEG whose EXIF data says to turn it by 90°.
func encodeSidewaysPhoto(t *testing.T) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, newCanvas(40, 20), nil))
	exif := "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	return slices.Insert(encoded.Bytes(), 2, []byte(exif)...)
}

func saveAndDownload(t *testing.T, upload []byte) testkit.Response {
	t.Parallel()
	fixture := testkit.New(t)
	id, err := fixture.Images.Save(t.Context(), upload)
	require.NoError(t, err)
	return fixture.Send(testkit.Request{Method: "GET", Path: "/images/" + id.String()})
}

func decodeResponse(t *testing.T, response testkit.Response) image.Image {
	picture, err := jpeg.Decode(response.Body)
	require.NoError(t, err)
	return picture
}

func TestLargeImageIsScaledDown(t *testing.T) {
	response := saveAndDownload(t, encodePNG(t, newCanvas(3200, 200)))
	assert.Equal(t, image.Pt(1600, 100), decodeResponse(t, response).Bounds().Size())
}

func TestSidewaysPhotoIsTurnedUpright(t *testing.T) {
	assert.Equal(t, image.Pt(20, 40), decodeResponse(t, saveAndDownload(t, encodeSidewaysPhoto(t))).Bounds().Size())
}

func TestMetadataIsRemoved(t *testing.T) {
	assert.NotContains(t, saveAndDownload(t, encodeSidewaysPhoto(t)).Body.String(), "Exif")
}

func TestTransparencyBecomesWhite(t *testing.T) {
	picture := decodeResponse(t, saveAndDownload(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8)))))
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(picture.At(4, 4)))
}

func TestWebPIsAccepted(t *testing.T) {
	onePixel, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)
	assert.Equal(t, image.Pt(1, 1), decodeResponse(t, saveAndDownload(t, onePixel)).Bounds().Size())
}

func TestImageMayBeCached(t *testing.T) {
	assert.Contains(t, saveAndDownload(t, encodePNG(t, newCanvas(8, 8))).Header().Get("Cache-Control"), "immutable")
}

func TestRefusedUploadNamesItsCause(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, newCanvas(8, 8), nil))
	for name, test := range map[string]struct {
		upload   []byte
		expected error
	}{
		"empty":           {nil, images.ErrUnsupportedType},
		"SVG":             {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), images.ErrUnsupportedType},
		"GIF":             {animation.Bytes(), images.ErrUnsupportedType},
		"truncated":       {encodePNG(t, newCanvas(100, 100))[:50], images.ErrUnsupportedType},
		"too many bytes":  {make([]byte, images.MaxBytes+1), images.ErrTooLarge},
		"too many pixels": {encodePNG(t, newCanvas(5001, 5000)), images.ErrTooManyPixels},
	} {
		_, err := fixture.Images.Save(t.Context(), test.upload)
		assert.ErrorIs(t, err, test.expected, name)
	}
}

func TestUnknownImageIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 404, testkit.New(t).Send(testkit.Request{Method: "GET", Path: "/images/" + uuid.NewString()}).Code)
}

func TestStoreFaultIsUnavailable(t *testing.T) {
	t.Parallel()
	fixture := testkit.New(t)
	regularFile := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(regularFile, nil, 0o600))
	service := images.NewService(fixture.Database, fixture.Clock, standin.DirectoryStore{Directory: regularFile}, fixture.Logger)

	_, err := service.Save(t.Context(), encodePNG(t, newCanvas(8, 8)))

	assert.Equal(t, problem.Unavailable, problem.CodeOf(err))
}
