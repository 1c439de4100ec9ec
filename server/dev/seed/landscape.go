package seed

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/jpeg"
	"math"

	"github.com/google/uuid"
)

const landscapeWidth, landscapeHeight = 1200, 675

// saveLandscape stores a drawing of a path through hills.
func (d *demo) saveLandscape(ctx context.Context) (uuid.UUID, error) {
	canvas := image.NewRGBA(image.Rect(0, 0, landscapeWidth, landscapeHeight))
	for y := range landscapeHeight {
		for x := range landscapeWidth {
			canvas.SetRGBA(x, y, getLandscapeColor(float64(x), float64(y)))
		}
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: 95}); err != nil {
		return uuid.Nil, err
	}
	return d.services.Images.Save(ctx, encoded.Bytes())
}

// getLandscapeColor tests the shapes from front to back: path, three hills, sun, sky.
func getLandscapeColor(x, y float64) color.RGBA {
	isOnNearHill := y > 450+35*math.Sin(x/260+4)
	switch {
	case isOnNearHill && math.Abs(x-600-110*math.Sin(y/48)) < (y-395)/2.6:
		return color.RGBA{250, 236, 200, 255}
	case isOnNearHill:
		return color.RGBA{62, 166, 110, 255}
	case y > 380+55*math.Sin(x/210+1):
		return color.RGBA{122, 200, 148, 255}
	case y > 300+60*math.Sin(x/150+3):
		return color.RGBA{160, 214, 205, 255}
	case math.Hypot(x-950, y-140) < 70:
		return color.RGBA{255, 214, 102, 255}
	default:
		return color.RGBA{uint8(140 + y/5), uint8(208 + y/11), 255, 255}
	}
}
