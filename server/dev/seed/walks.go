package seed

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/mall"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/walk"
)

const (
	walksPerLogin   = 12
	mallMemberCount = 60
)

var (
	// The preview's scripted GPS feed starts at walkOrigin, and its mall route lies in the first mall.
	walkOrigin = orb.Point{139.48, 35.7}
	mallCenter = orb.Point{139.4912, 35.7005}

	demoMalls = map[string]mall.Fields{
		"A": {
			Name:    localized.Text{JA: "あおばモール", EN: "Aoba Mall"},
			Address: localized.Text{JA: "青葉市中央2-4-1", EN: "2-4-1 Central, Aoba"},
			Description: localized.Text{
				JA: "1階を一周すると約500 mです。段差がなく、ベンチと給水所があります。",
				EN: "One lap of the ground floor is about 500 m. It is level, with benches and drinking water.",
			},
			OpensAt: "00:00", ClosesAt: "00:00", Active: true,
			Points: "35.7000, 139.4900\n35.7000, 139.4924\n35.7016, 139.4924\n35.7016, 139.4915\n35.7010, 139.4915\n35.7010, 139.4900",
		},
		"B": {
			Name:        localized.Text{JA: "みなとプラザ", EN: "Minato Plaza"},
			Address:     localized.Text{JA: "港町1-8", EN: "1-8 Harbor, Minato"},
			Description: localized.Text{JA: "2階の海側通路がおすすめです。", EN: "The upper gallery has a view of the sea."},
			OpensAt:     "10:00", ClosesAt: "20:00", Active: true,
			Points: "35.6700, 139.5200", RadiusM: 120,
		},
	}
)

func (d *demo) loadWalks(ctx context.Context) error {
	mallIDs := map[string]uuid.UUID{}
	for _, municipality := range []string{"A", "B"} {
		mallID, err := d.services.Mall.Create(ctx, GetStaffActor(audit.Manager, municipality), municipality, demoMalls[municipality])
		if err != nil {
			return err
		}
		mallIDs[municipality] = mallID
	}
	for _, resident := range d.residents[:mallMemberCount] {
		if err := d.services.Mall.Join(ctx, resident.ID, mallIDs[resident.Municipality]); err != nil {
			return err
		}
	}
	for _, resident := range d.residents[:len(LoginNicknames)] {
		for index := range walksPerLogin {
			demoWalk := d.generateWalk(3*index+1, walkOrigin, 250+200*d.random.Float64(), 1)
			if index%4 == 2 {
				demoWalk = d.generateWalk(3*index+1, mallCenter, 35, 5+d.random.IntN(4))
				demoWalk.Kind, demoWalk.MallID = walk.KindMall, new(mallIDs["A"])
			}
			if err := d.services.Walk.Create(ctx, resident, demoWalk); err != nil {
				return err
			}
		}
	}
	return nil
}

// generateWalk returns a morning walk along an uneven loop around center.
func (d *demo) generateWalk(daysAgo int, center orb.Point, radiusM float64, lapCount int) db.Walk {
	const strideM, speedMps = 0.72, 1.15
	phase := 2 * math.Pi * d.random.Float64()
	var path orb.LineString
	for bearing := 0.0; bearing < float64(360*lapCount-15); bearing += 5 {
		angle := bearing * math.Pi / 180
		scale := 1 + 0.25*math.Sin(2*angle+phase) + 0.12*math.Sin(5*angle+2*phase)
		path = append(path, orb.Round(geo.PointAtBearingAndDistance(center, bearing, radiusM*scale)).(orb.Point))
	}
	distanceM := geo.Length(path)
	durationS := int(distanceM / speedMps)
	startedAt := time.Date(d.now.Year(), d.now.Month(), d.now.Day()-daysAgo, 8, d.random.IntN(150), 0, 0, d.now.Location())
	return db.Walk{
		ID: uuid.New(), Kind: walk.KindCourse, StartedAt: startedAt, EndedAt: startedAt.Add(time.Duration(durationS) * time.Second),
		DurationS: durationS, DistanceM: int(distanceM), Steps: int(distanceM / strideM), Path: path,
	}
}
