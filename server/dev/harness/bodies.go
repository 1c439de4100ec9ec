package harness

import (
	"bytes"
	"image"
	"image/png"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"sanpoint.app/server/internal/api/oapi"
)

// BirthYear is the birth year in NewRegistration.
const BirthYear = 1958

// NewRegistration returns a registration in municipality A.
func NewRegistration() oapi.Registration {
	return oapi.Registration{
		Nickname: "Walker", BirthYear: BirthYear, Gender: oapi.GenderFemale, HeightCm: 158,
		Municipality: oapi.MunicipalityCodeA, DistrictID: "a-central", TermsVersion: 1,
	}
}

// NewUpload returns dayCount days up to today, each with steps.
func NewUpload(today time.Time, dayCount, steps int) oapi.ActivityUpload {
	days := make([]oapi.StepCount, dayCount)
	for daysAgo := range days {
		days[daysAgo] = oapi.StepCount{Date: types.Date{Time: today.AddDate(0, 0, -daysAgo)}, Steps: steps, Source: oapi.ActivitySourceHealth}
	}
	return oapi.ActivityUpload{Days: days}
}

// NewHealthRecord returns a record with a weight.
func NewHealthRecord(id uuid.UUID, date time.Time) oapi.NewHealthRecord {
	return oapi.NewHealthRecord{ID: id, Date: types.Date{Time: date}, WeightKg: new(61.5)}
}

// NewWalk returns a 30-minute walk that has just ended, with a route of 200 points.
func NewWalk(id uuid.UUID) oapi.Walk {
	coordinates := make([]oapi.Position, 200)
	for index := range coordinates {
		coordinates[index] = oapi.Position{139.7, float64(35_680_000+index*90) / 1e6}
	}
	now := time.Now()
	return oapi.Walk{
		ID: id, Kind: oapi.WalkKindCourse, StartedAt: now.Add(-30 * time.Minute), EndedAt: now, DurationS: 1800, DistanceM: 2000, Steps: 2800,
		Path: &oapi.LineString{Type: oapi.LineStringTypeLineString, Coordinates: coordinates},
	}
}

// NewImage returns a PNG file.
func NewImage() []byte {
	var file bytes.Buffer
	_ = png.Encode(&file, image.NewGray(image.Rect(0, 0, 1200, 800))) // A buffer accepts every write.
	return file.Bytes()
}
