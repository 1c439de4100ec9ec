package event

import (
	"crypto/subtle"
	"encoding/binary"
	"fmt"
	"time"

	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/typedcode"
)

// The values of events.code_mode.
const (
	ModePoster   = "poster"
	ModeRotating = "rotating"
)

const (
	// RotationPeriod is how long a rotating code is displayed.
	RotationPeriod = 30 * time.Second
	// rotationGracePeriod lets a resident finish typing a code that has just left the display.
	rotationGracePeriod = 20 * time.Second
)

// Code is what residents scan or type to check in.
type Code struct {
	// Digits is the six-digit code.
	Digits string
	// Payload is the content of the QR code.
	Payload string
	// RotatesIn is the time until the next code, and zero for a poster.
	RotatesIn time.Duration
}

// GetCode returns the event's current code. The caller must have obtained event through Get.
func (s *Service) GetCode(event db.Event) Code {
	now := s.clock.Now()
	code := Code{Digits: s.deriveDigits(event, now)}
	code.Payload = fmt.Sprintf("sanpoint:checkin:%s:%s", event.ID, code.Digits)
	if event.CodeMode == ModeRotating {
		code.RotatesIn = now.Truncate(RotationPeriod).Add(RotationPeriod).Sub(now)
	}
	return code
}

// deriveDigits is a pure function of the event and the time, so replicas agree without shared state.
func (s *Service) deriveDigits(event db.Event, now time.Time) string {
	input := event.CheckinSecret
	if event.CodeMode == ModeRotating {
		input = fmt.Sprintf("%s:%d", input, now.Truncate(RotationPeriod).Unix())
	}
	hash := s.hashKey.Hash("event check-in", input)
	return fmt.Sprintf("%06d", binary.BigEndian.Uint64(hash)%1_000_000)
}

func (s *Service) matchesCode(event db.Event, input string, now time.Time) bool {
	digits := typedcode.Normalize(input)
	matchesAt := func(instant time.Time) bool {
		return subtle.ConstantTimeCompare([]byte(digits), []byte(s.deriveDigits(event, instant))) == 1
	}
	return matchesAt(now) || matchesAt(now.Add(-rotationGracePeriod))
}
