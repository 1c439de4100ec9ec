package activity

import "math"

const (
	stepsPerPoint     = 2000
	maxPointsPerDay   = 5
	stridePerHeight   = 0.45
	kcalPerKgPerKm    = 0.5
	defaultWeightKg   = 60.0
	centimetersPerM   = 100
	metersPerKm       = 1000
	kcalRoundingScale = 10
)

func computeStepPoints(steps int) int {
	return min(steps/stepsPerPoint, maxPointsPerDay)
}

func computeDistanceM(steps int, heightCm float64) int {
	return int(math.Round(float64(steps) * heightCm * stridePerHeight / centimetersPerM))
}

// computeKcal rounds to one decimal. latestWeightKg is nil when no weight is recorded.
func computeKcal(distanceM int, latestWeightKg *float64) float64 {
	weightKg := defaultWeightKg
	if latestWeightKg != nil {
		weightKg = *latestWeightKg
	}
	kcal := kcalPerKgPerKm * weightKg * float64(distanceM) / metersPerKm
	return math.Round(kcal*kcalRoundingScale) / kcalRoundingScale
}
