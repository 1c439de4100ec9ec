package ranking

import (
	"bytes"
	"cmp"
	"maps"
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

// population is the residents who can be ranked.
type population struct {
	walkers []walker
	cohorts []cohort
}

// cohort is the residents who share all attributes, and so every group.
type cohort struct {
	attributes
	residentCount int
}

type walker struct {
	profileID uuid.UUID
	// steps is indexed like periods.
	steps       [3]int32
	cohortIndex int32
	bucket      int32
}

// newPopulation returns walkers who have no steps yet.
func newPopulation(rows []db.ListRankingCohortsRow, now time.Time) population {
	walkerCount := 0
	for _, row := range rows {
		walkerCount += len(row.ProfileIds)
	}
	p := population{walkers: make([]walker, 0, walkerCount)}
	for cohortIndex, row := range rows {
		shared := attributes{
			ageBand: computeAgeBand(row.BirthYear, now), gender: row.Gender, municipality: row.Municipality, districtID: row.DistrictID,
		}
		p.cohorts = append(p.cohorts, cohort{attributes: shared, residentCount: len(row.ProfileIds)})
		for _, profileID := range row.ProfileIds {
			p.walkers = append(p.walkers, walker{profileID: profileID, cohortIndex: int32(cohortIndex), bucket: int32(computeBucket(profileID))})
		}
	}
	return p
}

// sortBySteps puts ties in ID order, so they do not swap places between snapshots.
func (p population) sortBySteps(period Period) {
	periodIndex := slices.Index(periods, period)
	slices.SortFunc(p.walkers, func(a, b walker) int {
		if order := cmp.Compare(b.steps[periodIndex], a.steps[periodIndex]); order != 0 {
			return order
		}
		return bytes.Compare(a.profileID[:], b.profileID[:])
	})
}

// group is the walkers of one group, most steps first.
type group struct {
	steps     []int
	leaderIDs []uuid.UUID
	// residentCount includes those without steps.
	residentCount int
}

// distributeWalkers puts the walkers, already sorted for period, into the groups of scope, by group key.
func (p population) distributeWalkers(scope Scope, period Period) map[string]*group {
	groupsByKey := map[string]*group{}
	groupsByCohort := make([]*group, len(p.cohorts))
	for index, cohort := range p.cohorts {
		key := cohort.getGroupKey(scope)
		groupsByKey[key] = cmp.Or(groupsByKey[key], &group{})
		groupsByKey[key].residentCount += cohort.residentCount
		groupsByCohort[index] = groupsByKey[key]
	}
	for _, members := range groupsByKey {
		members.steps = make([]int, 0, members.residentCount)
	}
	periodIndex := slices.Index(periods, period)
	for _, next := range p.walkers {
		if next.steps[periodIndex] == 0 {
			break
		}
		members := groupsByCohort[next.cohortIndex]
		members.steps = append(members.steps, int(next.steps[periodIndex]))
		if len(members.leaderIDs) < leaderCount {
			members.leaderIDs = append(members.leaderIDs, next.profileID)
		}
	}
	maps.DeleteFunc(groupsByKey, func(key string, members *group) bool { return key == "" || len(members.steps) == 0 })
	return groupsByKey
}

// buildGroups returns the rows that store the groups of scope. The walkers must be sorted for period.
func (p population) buildGroups(scope Scope, period Period) ([]db.CreateRankingGroupsParams, []db.CreateRankingPositionsParams) {
	var groups []db.CreateRankingGroupsParams
	var positions []db.CreateRankingPositionsParams
	for key, members := range p.distributeWalkers(scope, period) {
		steps, leaderIDs := members.steps, members.leaderIDs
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
