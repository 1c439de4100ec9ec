package event

import (
	"context"
	"crypto/subtle"
	"encoding/hex"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// GetDisplayToken returns the credential with which an unattended display reads
// the event's code, so that it needs no staff session. ReissueCode revokes it.
// The caller must have obtained event through Get.
func (s *Service) GetDisplayToken(event db.Event) string {
	return hex.EncodeToString(s.hashKey.Hash("event display", event.CheckinSecret))
}

// GetDisplayCode returns the current code of a rotating event to the holder of its display token.
func (s *Service) GetDisplayCode(ctx context.Context, eventID uuid.UUID, token string) (Code, error) {
	event, err := s.database.GetEvent(ctx, eventID)
	if err != nil {
		return Code{}, wrapReadError(eventID, err)
	}
	if event.CodeMode != ModeRotating || subtle.ConstantTimeCompare([]byte(token), []byte(s.GetDisplayToken(event))) != 1 {
		return Code{}, problem.New(problem.Forbidden, "token is not the event's current display token")
	}
	if status := StatusAt(event, s.clock.Now()); status == Ended || status == Cancelled {
		return Code{}, newClosedError(status)
	}
	return s.GetCode(event), nil
}
