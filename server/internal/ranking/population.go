package ranking

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres/db"
)

const (
	// leaderCount includes replacements for leaders who are deleted or suspended before the next rebuild.
	leaderCount = listLength + 10
	// positionsChunkLength keeps a chunk's row under PostgreSQL's 2 kB TOAST threshold.
	positionsChunkLength = 460
)

// population is every resident with activity in one of the periods.
type population struct {
	walkers []walker
	// A cohort is the residents who share all attributes, and so every group.
	cohorts []attributes
}

type walker struct {
	profileID                         uuid.UUID
	todaySteps, weekSteps, monthSteps int
	cohortIndex                       int
}

func (w *walker) getSteps(period Period) int {
	switch period {
	case Today:
		return w.todaySteps
	case Week:
		return w.weekSteps
	default:
		return w.monthSteps
	}
}

func newPopulation(cohorts []db.ListRankingCohortsRow, now time.Time) population {
	walkerCount := 0
	for _, cohort := range cohorts {
		walkerCount += len(cohort.ProfileIds)
	}
	p := population{walkers: make([]walker, 0, walkerCount)}
	for cohortIndex, cohort := range cohorts {
		p.cohorts = append(p.cohorts, attributes{
			ageBand: computeAgeBand(cohort.BirthYear, now), gender: cohort.Gender,
			municipality: cohort.Municipality, districtID: cohort.DistrictID,
		})
		for index, profileID := range cohort.ProfileIds {
			p.walkers = append(p.walkers, walker{
				profileID: profileID, cohortIndex: cohortIndex,
				todaySteps: cohort.TodaySteps[index], weekSteps: cohort.WeekSteps[index], monthSteps: cohort.MonthSteps[index],
			})
		}
	}
	return p
}

// sortBySteps puts ties in ID order, so they do not swap places between snapshots.
func (p population) sortBySteps(period Period) {
	slices.SortFunc(p.walkers, func(a, b walker) int {
		if order := cmp.Compare(b.getSteps(period), a.getSteps(period)); order != 0 {
			return order
		}
		return bytes.Compare(a.profileID[:], b.profileID[:])
	})
}

// buildGroups distributes the walkers, already sorted for period, to the groups of scope.
func (p population) buildGroups(scope Scope, period Period) ([]db.CreateRankingGroupsParams, []db.CreateRankingPositionsParams) {
	groupKeys := make([]string, len(p.cohorts))
	for index, cohort := range p.cohorts {
		groupKeys[index] = cohort.getGroupKey(scope)
	}
	stepsByGroup := map[string][]int{}
	leaderIDsByGroup := map[string][]uuid.UUID{}
	for _, next := range p.walkers {
		key, steps := groupKeys[next.cohortIndex], next.getSteps(period)
		if key == "" || steps == 0 {
			continue
		}
		stepsByGroup[key] = append(stepsByGroup[key], steps)
		if len(leaderIDsByGroup[key]) < leaderCount {
			leaderIDsByGroup[key] = append(leaderIDsByGroup[key], next.profileID)
		}
	}

	var groups []db.CreateRankingGroupsParams
	var positions []db.CreateRankingPositionsParams
	for key, steps := range stepsByGroup {
		leaderIDs := leaderIDsByGroup[key]
		groups = append(groups, db.CreateRankingGroupsParams{
			Period: string(period), GroupKey: key, ParticipantCount: len(steps), LeaderIds: leaderIDs, LeaderSteps: steps[:len(leaderIDs)],
		})
		firstPosition := 1
		for chunk := range slices.Chunk(steps, positionsChunkLength) {
			positions = append(positions, db.CreateRankingPositionsParams{
				Period: string(period), GroupKey: key, FirstPosition: firstPosition, MinSteps: chunk[len(chunk)-1], Steps: chunk,
			})
			firstPosition += len(chunk)
		}
	}
	return groups, positions
}
