package activity

import (
	"context"
	"fmt"
)

// RequestResend asks every phone to upload its recent step counts again, after a database
// restore has lost some. The larger count of a day wins, so a repeat earns no point twice.
func (s *Service) RequestResend(ctx context.Context) error {
	if err := s.database.RequestStepResend(ctx, s.clock.Now()); err != nil {
		return fmt.Errorf("request step resend: %w", err)
	}
	return nil
}
