package console

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"html/template"

	"github.com/skip2/go-qrcode"

	"sanpoint.app/server/internal/event"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

const qrPixelsPerModule = 24

// shownEventCode is a check-in code as the poster and static/js/events.js show it.
type shownEventCode struct {
	Digits      string       `json:"digits"`
	ImageURL    template.URL `json:"imageUrl"`
	RotatesInMs int64        `json:"rotatesInMs"`
}

type eventPosterPage struct {
	Event db.Event
	Code  shownEventCode
}

type eventDisplayPage struct {
	Event            db.Event
	Token            string
	RotationPeriodMs int64
}

// showEventCode shows the poster or the rotating display, whichever the event uses.
func (c *console) showEventCode(r *request) error {
	found, err := c.getPathEvent(r)
	if err != nil {
		return err
	}
	if found.CancelledAt != nil {
		return problem.New(problem.EventCancelled, "a cancelled event has no code")
	}
	if found.CodeMode == event.ModeRotating {
		return r.render("events/display", eventDisplayPage{
			Event: found, Token: c.services.Event.GetDisplayToken(found), RotationPeriodMs: event.RotationPeriod.Milliseconds(),
		})
	}
	code, err := toShownEventCode(c.services.Event.GetCode(found))
	if err != nil {
		return err
	}
	return r.render("events/poster", eventPosterPage{Event: found, Code: code})
}

// sendDisplayCode is authorized by the display token, not by a staff session.
func (c *console) sendDisplayCode(r *request) error {
	eventID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	code, err := c.services.Event.GetDisplayCode(r.ctx, eventID, r.form.getText("token"))
	if err != nil {
		return err
	}
	shown, err := toShownEventCode(code)
	if err != nil {
		return err
	}
	body, err := json.Marshal(shown)
	if err != nil {
		return fmt.Errorf("encode display code: %w", err)
	}
	return r.send("application/json", body)
}

func (c *console) reissueEventCode(r *request) error {
	eventID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	if err := c.services.Event.ReissueCode(r.ctx, r.actor, eventID); err != nil {
		return err
	}
	return r.redirect(formatEventPath(eventID), "events.reissued")
}

func toShownEventCode(code event.Code) (shownEventCode, error) {
	// A negative size is the width of one module.
	png, err := qrcode.Encode(code.Payload, qrcode.Medium, -qrPixelsPerModule)
	if err != nil {
		return shownEventCode{}, fmt.Errorf("encode QR code: %w", err)
	}
	return shownEventCode{
		Digits:      code.Digits[:3] + " " + code.Digits[3:],
		ImageURL:    template.URL("data:image/png;base64," + base64.StdEncoding.EncodeToString(png)),
		RotatesInMs: code.RotatesIn.Milliseconds(),
	}, nil
}
