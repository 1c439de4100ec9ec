package activity

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
)

const (
	maxStepsPerDay         = 100_000
	maxDistancePerDayM     = 200_000
	daysBeforeRegistration = 6
	// Steps that arrive later than this are stored but earn nothing.
	earningWindowDays = 30
)

// StepCount is one day as the phone reports it.
type StepCount struct {
	Date  time.Time
	Steps int
	// DistanceM is the health store's distance, or zero.
	DistanceM int
	Source    string
}

// RejectedDay is a StepCount that was not stored.
type RejectedDay struct {
	Date  time.Time
	Error problem.FieldError
}

// Upload stores each valid day whose step count is above the stored one, and returns the invalid days.
func (s *Service) Upload(ctx context.Context, resident db.Profile, days []StepCount) ([]RejectedDay, error) {
	now := s.clock.Now()
	today := calendar.Date(now)
	firstDate := calendar.Date(resident.CreatedAt.In(now.Location())).AddDate(0, 0, -daysBeforeRegistration)

	var accepted []StepCount
	var rejected []RejectedDay
	for _, day := range days {
		if invalid := day.validate(firstDate, today); len(invalid) > 0 {
			rejected = append(rejected, RejectedDay{Date: day.Date, Error: invalid[0]})
		} else {
			accepted = append(accepted, day)
		}
	}

	params := db.UpsertDailyActivityParams{ProfileID: resident.ID, Now: now}
	for _, day := range keepLargestPerDate(accepted) {
		distanceM := cmp.Or(day.DistanceM, computeDistanceM(day.Steps, resident.HeightCm))
		earnedPoints := computeStepPoints(day.Steps)
		if today.After(day.Date.AddDate(0, 0, earningWindowDays)) {
			earnedPoints = 0
		}
		params.Dates = append(params.Dates, day.Date)
		params.Steps = append(params.Steps, day.Steps)
		params.DistancesM = append(params.DistancesM, distanceM)
		params.Kcals = append(params.Kcals, computeKcal(distanceM, resident.LatestWeightKg))
		params.EarnedPoints = append(params.EarnedPoints, earnedPoints)
		params.Sources = append(params.Sources, day.Source)
	}
	err := s.database.UpsertDailyActivity(ctx, params)
	if postgres.IsForeignKeyViolation(err) {
		return nil, profile.ErrDeleted
	}
	if err != nil {
		return nil, fmt.Errorf("store %d days: %w", len(params.Dates), err)
	}
	return rejected, nil
}

func (day StepCount) validate(firstDate, today time.Time) problem.FieldErrors {
	var invalid problem.FieldErrors
	switch {
	case day.Date.After(today):
		invalid.Add("date", problem.InFuture, "date must not be after %s", today.Format(time.DateOnly))
	case day.Date.Before(firstDate):
		invalid.Add("date", problem.OutOfRange, "date must not be before %s", firstDate.Format(time.DateOnly))
	case day.Steps < 0 || day.Steps > maxStepsPerDay:
		invalid.Add("steps", problem.OutOfRange, "steps must be 0 to %d", maxStepsPerDay)
	case day.DistanceM < 0 || day.DistanceM > maxDistancePerDayM:
		invalid.Add("distanceM", problem.OutOfRange, "distanceM must be 0 to %d", maxDistancePerDayM)
	}
	return invalid
}

// keepLargestPerDate also sorts by date, so concurrent uploads lock rows in the same order.
func keepLargestPerDate(days []StepCount) []StepCount {
	slices.SortFunc(days, func(a, b StepCount) int {
		return cmp.Or(a.Date.Compare(b.Date), cmp.Compare(b.Steps, a.Steps))
	})
	return slices.CompactFunc(days, func(a, b StepCount) bool { return a.Date.Equal(b.Date) })
}
