package walk

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/paulmach/orb"

	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// clockTolerance accepts a walk from a phone whose clock or zone was changed while it was offline.
const clockTolerance = 24 * time.Hour

// validate checks the rules that span fields. Single-field ranges are declared in openapi.yaml.
func (s *Service) validate(ctx context.Context, resident db.Profile, walk db.Walk) error {
	var invalid problem.FieldErrors
	validateTimes(&invalid, walk, resident.CreatedAt, s.clock.Now())
	validateRoute(&invalid, walk)

	if (walk.Kind == KindMall) != (walk.MallID != nil) {
		invalid.Add("mallId", problem.Invalid, "mallId must be set exactly when kind is %s", KindMall)
	} else if walk.MallID != nil {
		// Membership and mall status are not checked: both can change before an offline walk arrives.
		_, err := s.database.GetMall(ctx, *walk.MallID)
		if postgres.IsNoRows(err) {
			invalid.Add("mallId", problem.Invalid, "mallId must be the id of a mall")
		} else if err != nil {
			return fmt.Errorf("get mall: %w", err)
		}
	}
	return invalid.Err()
}

func validateTimes(invalid *problem.FieldErrors, walk db.Walk, registeredAt, now time.Time) {
	elapsed := walk.EndedAt.Sub(walk.StartedAt)
	switch {
	case walk.StartedAt.Before(registeredAt.Add(-clockTolerance)):
		invalid.Add("startedAt", problem.OutOfRange, "startedAt must not precede the registration")
	case walk.EndedAt.After(now.Add(clockTolerance)):
		invalid.Add("endedAt", problem.InFuture, "endedAt must not be in the future")
	case elapsed < 0:
		invalid.Add("endedAt", problem.OutOfRange, "endedAt must not precede startedAt")
	case float64(walk.DurationS) > math.Ceil(elapsed.Seconds()):
		invalid.Add("durationS", problem.OutOfRange, "durationS must not exceed endedAt minus startedAt")
	}
}

func validateRoute(invalid *problem.FieldErrors, walk db.Walk) {
	if index := slices.IndexFunc(walk.Path, func(point orb.Point) bool { return math.Abs(point.Lat()) > 90 }); index >= 0 {
		invalid.Add(fmt.Sprintf("path.coordinates.%d", index), problem.OutOfRange, "a position is [longitude, latitude], with latitude from -90 to 90")
	}
	previousIndex := 0
	for _, index := range walk.GapIndexes {
		if index <= previousIndex || index >= len(walk.Path) {
			invalid.Add("gapIndexes", problem.Invalid, "gapIndexes must be ascending indexes of path.coordinates")
			return
		}
		previousIndex = index
	}
}
