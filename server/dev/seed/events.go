package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/postgres/db"
)

type demoEvent struct {
	startDay, dayCount, points          int
	codeMode, title, venue, description string
}

// startDay is relative to today. One event stays open for weeks, so that check-in can be tried at any hour.
var demoEvents = []demoEvent{
	{-48, 1, 30, event.ModePoster, "Riverside nature walk", "Riverside Green, north gate", "A guided 4 km walk along the river."},
	{-13, 1, 20, event.ModeRotating, "Healthy cooking class", "Community Center, kitchen", "Three low-salt dishes to cook and taste."},
	{-3, 30, 30, event.ModePoster, "Park walking month", "Central Park, information desk",
		"Walk the 3 km loop around the pond at your own pace, then check in at the information desk.\n\nThe path is flat and has benches every 300 m. Bring water and comfortable shoes."},
	{4, 1, 10, event.ModeRotating, "Morning stretch class", "Civic Gymnasium", "Gentle stretching for all ages, seated or standing. No booking needed."},
	{11, 1, 20, event.ModeRotating, "転倒予防の健康講座", "保健センター 2階 講堂", "理学療法士が、自宅でできる体操を紹介します。申し込みは不要です。"},
	{25, 1, 50, event.ModePoster, "Old town history walk", "Station square", "A 5 km guided walk past temples and merchant houses. Held in light rain too."},
}

func (d *demo) loadEvents(ctx context.Context) error {
	imageID, err := d.saveLandscape(ctx)
	if err != nil {
		return err
	}
	imageIDByTitle := map[string]*uuid.UUID{"Park walking month": &imageID}
	year, month, day := d.now.Date()
	for _, municipality := range []string{"A", "B"} {
		for _, plan := range demoEvents {
			startsAt := time.Date(year, month, day+plan.startDay, 10, 0, 0, 0, d.now.Location())
			d.clock.Set(d.now.AddDate(0, 0, min(plan.startDay, 0)-7))
			created, err := d.services.Event.Create(ctx, GetStaffActor(audit.Operator, municipality), municipality, event.Fields{
				Title: plan.title, Venue: plan.venue, Description: plan.description, Points: plan.points, CodeMode: plan.codeMode,
				ImageID: imageIDByTitle[plan.title], StartsAt: startsAt, EndsAt: startsAt.AddDate(0, 0, plan.dayCount-1).Add(2 * time.Hour),
			})
			if err != nil {
				return err
			}
			if err := d.loadAttendees(ctx, created); err != nil {
				return err
			}
		}
	}
	return nil
}

func (d *demo) loadAttendees(ctx context.Context, held db.Event) error {
	status := event.StatusAt(held, d.now)
	if status == event.Upcoming {
		return nil
	}
	for index, resident := range d.residents {
		attends := d.random.IntN(8) == 0
		if index < len(LoginNicknames) {
			attends = status == event.Ended
		}
		if !attends || resident.Municipality != held.Municipality {
			continue
		}
		d.clock.Set(held.StartsAt.Add(time.Duration(d.random.IntN(100)) * time.Minute))
		_, err := d.services.Event.CheckIn(ctx, event.CheckinRequest{
			ProfileID: resident.ID, EventID: held.ID, Code: d.services.Event.GetCode(held).Digits, IdempotencyKey: uuid.New(),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
