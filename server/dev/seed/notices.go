package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/notice"
)

type demoNotice struct {
	notice.Content
	// daysAgo is negative for a scheduled notice.
	daysAgo  int
	hasImage bool
	isDraft  bool
}

var demoNotices = []demoNotice{
	{daysAgo: 40, Content: notice.Content{Title: "How to get the most from your points",
		Body: "You earn 1 point for every 2,000 steps, up to 5 points a day. Events and health checkups add more.\n\n" +
			"Points expire on 31 March, so remember to exchange them in time."}},
	{daysAgo: 21, Content: notice.Content{Municipality: "A", Title: "健康診査を受けて50ポイント",
		Body: "今年度の健康診査はお済みですか。受診された方に50ポイントを差し上げます。\n\n受付で会員証をお見せください。ご予約は電話000-555-0110で承ります。"}},
	{daysAgo: 12, Content: notice.Content{Municipality: "B", Title: "商品券の受け取り窓口が変わります",
		Body: "商店会共通商品券の受け取り窓口が、町役場1階の3番窓口に変わります。\n\nお問い合わせ：000-555-0120"}},
	{daysAgo: 6, Content: notice.Content{Title: "Warm up before you walk",
		Body: "Stretch for five minutes before you set out, and take water with you in every season.\n\nOn rainy days, try mall walking."}},
	{daysAgo: 1, hasImage: true, Content: notice.Content{Municipality: "A", Title: "A new walking course through Sakuragaoka",
		Body: "The 3 km hill course is now open. It has benches every 300 m and no stairs.\n\n" +
			"Course map: https://aoba.example/walk\nQuestions: 000-555-0110 or health@aoba.example"}},
	{daysAgo: 1, hasImage: true, Content: notice.Content{Municipality: "B", Title: "The riverside path is open again",
		Body: "Repairs are finished, and you can walk the whole path from the harbor to North Bridge.\n\nCourse map: https://minato.example/walk"}},
	{daysAgo: -5, Content: notice.Content{Municipality: "A", Title: "Free body composition measurement next week",
		Body: "Come to the health center between 10:00 and 15:00 and earn 10 points. No booking is needed."}},
	{isDraft: true, Content: notice.Content{Municipality: "A", Title: "Tell us what you think",
		Body: "A short survey helps us plan next year's program: https://aoba.example/survey"}},
}

func (d *demo) loadNotices(ctx context.Context) error {
	for _, demoNotice := range demoNotices {
		if err := d.loadNotice(ctx, demoNotice); err != nil {
			return err
		}
	}
	return nil
}

func (d *demo) loadNotice(ctx context.Context, demoNotice demoNotice) error {
	admin := GetStaffActor(audit.Admin, "")
	publishAt := time.Date(d.now.Year(), d.now.Month(), d.now.Day()-demoNotice.daysAgo, 10, 0, 0, 0, d.now.Location())
	d.clock.Set(slices.MinFunc([]time.Time{publishAt, d.now}, time.Time.Compare))
	if demoNotice.hasImage {
		imageID, err := d.saveLandscape(ctx)
		if err != nil {
			return err
		}
		demoNotice.ImageID = &imageID
	}
	id, err := d.services.Notice.CreateDraft(ctx, admin, demoNotice.Content)
	if err != nil || demoNotice.isDraft {
		return err
	}
	if demoNotice.daysAgo < 0 {
		return d.services.Notice.Schedule(ctx, admin, id, publishAt)
	}
	if err := d.services.Notice.Publish(ctx, admin, id); err != nil {
		return err
	}
	return d.loadNoticeReads(ctx, id, demoNotice.daysAgo)
}

// loadNoticeReads leaves the last week's notices unread for the test logins.
func (d *demo) loadNoticeReads(ctx context.Context, noticeID uuid.UUID, daysAgo int) error {
	readers := d.residents[:min(40+4*daysAgo, len(d.residents))]
	if daysAgo < 7 {
		readers = readers[len(LoginNicknames):]
	}
	for _, resident := range readers {
		if err := d.services.Notice.MarkRead(ctx, resident.ID, noticeID); err != nil {
			return err
		}
	}
	return nil
}
