package report

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSuppression(t *testing.T) {
	for name, testCase := range map[string]struct {
		// counts holds each group's participants and active participants.
		counts   [][2]int
		expected []bool
	}{
		"five people are shown":                    {[][2]int{{5, 5}, {9, 0}}, []bool{false, false}},
		"one small group takes the next smallest":  {[][2]int{{4, 4}, {30, 20}, {8, 6}}, []bool{true, false, true}},
		"two small groups of five people suffice":  {[][2]int{{2, 2}, {3, 3}, {8, 6}}, []bool{true, true, false}},
		"two small groups of four people do not":   {[][2]int{{2, 2}, {2, 2}, {8, 6}}, []bool{true, true, true}},
		"few active people make a group small":     {[][2]int{{40, 1}, {30, 20}, {50, 20}}, []bool{true, true, false}},
		"a group without active people hides none": {[][2]int{{40, 1}, {6, 0}, {50, 20}}, []bool{true, true, true}},
	} {
		t.Run(name, func(t *testing.T) {
			var groups []Group
			for _, counts := range testCase.counts {
				groups = append(groups, Group{ParticipantCount: counts[0], ActiveCount: counts[1]})
			}
			suppressSmallGroups(groups)
			for index, group := range groups {
				assert.Equal(t, testCase.expected[index], group.IsSuppressed, "group %d", index)
			}
		})
	}
}

func TestSubtractionFromTheTotalNeverGivesASmallGroup(t *testing.T) {
	random := rand.New(rand.NewPCG(7, 7))
	for range 5000 {
		var total Group
		groups := make([]Group, 1+random.IntN(6))
		for index := range groups {
			participantCount := 1 + random.IntN(15)
			groups[index] = Group{ParticipantCount: participantCount, ActiveCount: random.IntN(participantCount + 1)}
			total = total.add(groups[index])
		}
		suppressSmallGroups(groups)

		remainder := total
		for _, group := range groups {
			require.False(t, group.isSmall())
			remainder = remainder.add(Group{ParticipantCount: -group.ParticipantCount, ActiveCount: -group.ActiveCount})
		}
		// A small total is itself suppressed.
		require.True(t, total.isSmall() || !remainder.isSmall(), "groups %+v of total %+v", groups, total)
	}
}
