package seed

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"math"

	"github.com/google/uuid"
)

// saveLandscape stores a drawing of hills, as the picture of a demo event.
func (d *demo) saveLandscape(ctx context.Context) (uuid.UUID, error) {
	picture := image.NewRGBA(image.Rect(0, 0, 1000, 500))
	for y := range picture.Rect.Dy() {
		for x := range picture.Rect.Dx() {
			picture.SetRGBA(x, y, getLandscapeColor(float64(x), float64(y)))
		}
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, picture, nil); err != nil {
		return uuid.Nil, fmt.Errorf("encode landscape: %w", err)
	}
	return d.services.Images.Save(ctx, encoded.Bytes())
}

func getLandscapeColor(x, y float64) color.RGBA {
	switch {
	case y > 410+35*math.Sin(x/210+4):
		return color.RGBA{47, 140, 96, 255}
	case y > 335+45*math.Sin(x/170+1):
		return color.RGBA{104, 190, 132, 255}
	case y > 265+40*math.Sin(x/120+3.4):
		return color.RGBA{168, 220, 190, 255}
	case math.Hypot(x-780, y-125) < 58:
		return color.RGBA{255, 214, 110, 255}
	default:
		return color.RGBA{uint8(140 + y/4), uint8(208 + y/9), 255, 255}
	}
}
