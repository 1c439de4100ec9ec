package ranking

import (
	"bytes"
	"cmp"
	"slices"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/postgres/db"
)

const (
	// leaderCount includes replacements for leaders who are deleted or suspended before the next rebuild.
	leaderCount = listLength + 10
	// chunkLength keeps a chunk's row under PostgreSQL's 2 kB TOAST threshold.
	chunkLength = 380
)

// cohort is the residents who share all attributes, and so every group.
type cohort = db.ListRankingCohortsRow

type walker struct {
	profileID   uuid.UUID
	steps       int
	cohortIndex int
}

// sortWalkers returns the residents with steps in period, best first. Ties are
// in ID order, so they do not change places between snapshots.
func sortWalkers(cohorts []cohort, period Period) []walker {
	residentCount := 0
	for _, members := range cohorts {
		residentCount += len(members.ProfileIds)
	}
	walkers := make([]walker, 0, residentCount)
	for cohortIndex, members := range cohorts {
		totals := map[Period][]int{Today: members.TodaySteps, Week: members.WeekSteps, Month: members.MonthSteps}[period]
		for index, steps := range totals {
			if steps > 0 {
				walkers = append(walkers, walker{profileID: members.ProfileIds[index], steps: steps, cohortIndex: cohortIndex})
			}
		}
	}
	slices.SortFunc(walkers, func(a, b walker) int {
		if a.steps != b.steps {
			return cmp.Compare(b.steps, a.steps)
		}
		return bytes.Compare(a.profileID[:], b.profileID[:])
	})
	return walkers
}

// buildLists distributes the sorted walkers to the groups of scope.
func buildLists(cohorts []cohort, walkers []walker, scope Scope, period Period) ([]db.CreateRankingGroupsParams, []db.CreateRankingChunksParams) {
	groupKeys := make([]string, len(cohorts))
	for index, members := range cohorts {
		shared := attributes{ageBand: members.AgeBand, gender: members.Gender, municipality: members.Municipality, districtID: members.DistrictID}
		groupKeys[index] = shared.getGroupKey(scope)
	}
	stepsByGroup := map[string][]int{}
	leaderIDsByGroup := map[string][]uuid.UUID{}
	for _, next := range walkers {
		key := groupKeys[next.cohortIndex]
		if key == "" {
			continue
		}
		stepsByGroup[key] = append(stepsByGroup[key], next.steps)
		if len(leaderIDsByGroup[key]) < leaderCount {
			leaderIDsByGroup[key] = append(leaderIDsByGroup[key], next.profileID)
		}
	}

	var groups []db.CreateRankingGroupsParams
	var chunks []db.CreateRankingChunksParams
	for key, steps := range stepsByGroup {
		leaderIDs := leaderIDsByGroup[key]
		groups = append(groups, db.CreateRankingGroupsParams{
			Period: string(period), GroupKey: key, ParticipantCount: len(steps), LeaderIds: leaderIDs, LeaderSteps: steps[:len(leaderIDs)],
		})
		position := 1
		for chunk := range slices.Chunk(steps, chunkLength) {
			chunks = append(chunks, db.CreateRankingChunksParams{
				Period: string(period), GroupKey: key, FirstPosition: position, MinSteps: chunk[len(chunk)-1], Steps: chunk,
			})
			position += len(chunk)
		}
	}
	return groups, chunks
}
