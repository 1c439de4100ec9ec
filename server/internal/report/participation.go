package report

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strconv"

	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/postgres/db"
)

var genders = []string{"female", "male", "other", "unanswered"}

// Group is the participation of one age band, gender or district, or of all.
type Group struct {
	// Key is the age band's lower bound, the gender or the district's ID.
	Key          string
	DistrictName localized.Text
	// A suppressed group's figures are zero.
	IsSuppressed     bool
	ParticipantCount int
	ActiveCount      int
	// The step total and day count stay private: with them, subtraction would
	// give the steps of a suppressed group.
	dayCount, stepTotal int64
}

// GetAverageSteps returns the mean over the days with steps, or 0 when too few people have any.
func (g Group) GetAverageSteps() int {
	if g.ActiveCount < MinGroupSize || g.dayCount == 0 {
		return 0
	}
	return int((g.stepTotal + g.dayCount/2) / g.dayCount)
}

func (g Group) add(other Group) Group {
	g.ParticipantCount += other.ParticipantCount
	g.ActiveCount += other.ActiveCount
	g.dayCount += other.dayCount
	g.stepTotal += other.stepTotal
	return g
}

// Participation splits the same people in three ways. Groups without participants are left out.
type Participation struct {
	Total                           Group
	ByAgeBand, ByGender, ByDistrict []Group
}

func (s *Service) getParticipation(ctx context.Context, municipality string, period Period) (Participation, error) {
	cohorts, err := s.database.ListActivityCohorts(ctx, db.ListActivityCohortsParams{
		Municipality: municipality, FirstMonth: period.FirstMonth, LastMonth: period.LastMonth,
	})
	if err != nil {
		return Participation{}, fmt.Errorf("list activity cohorts: %w", err)
	}
	districts, err := s.database.ListDistricts(ctx, municipality)
	if err != nil {
		return Participation{}, fmt.Errorf("list districts: %w", err)
	}

	var result Participation
	byAgeBand, byGender, byDistrict := map[int]Group{}, map[string]Group{}, map[string]Group{}
	for _, cohort := range cohorts {
		figures := Group{ParticipantCount: cohort.ParticipantCount, ActiveCount: cohort.ActiveCount, dayCount: cohort.DayCount, stepTotal: cohort.StepTotal}
		if period.IsFiscalYear() {
			figures.ActiveCount = cohort.YearActiveCount
		}
		result.Total = result.Total.add(figures)
		byAgeBand[cohort.AgeBand] = byAgeBand[cohort.AgeBand].add(figures)
		byGender[cohort.Gender] = byGender[cohort.Gender].add(figures)
		byDistrict[cohort.DistrictID] = byDistrict[cohort.DistrictID].add(figures)
	}
	for _, ageBand := range slices.Sorted(maps.Keys(byAgeBand)) {
		result.ByAgeBand = append(result.ByAgeBand, Group{Key: strconv.Itoa(ageBand)}.add(byAgeBand[ageBand]))
	}
	for _, gender := range genders {
		result.ByGender = append(result.ByGender, Group{Key: gender}.add(byGender[gender]))
	}
	for _, district := range districts {
		result.ByDistrict = append(result.ByDistrict, Group{Key: district.ID, DistrictName: district.Name}.add(byDistrict[district.ID]))
	}

	for _, groups := range []*[]Group{&result.ByAgeBand, &result.ByGender, &result.ByDistrict} {
		*groups = slices.DeleteFunc(*groups, func(group Group) bool { return group.ParticipantCount == 0 })
		suppressSmallGroups(*groups)
	}
	if result.Total.isSmall() {
		result.Total.suppress()
	}
	return result, nil
}
