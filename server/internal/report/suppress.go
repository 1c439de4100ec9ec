package report

import (
	"cmp"
	"slices"
)

// MinGroupSize is the fewest people whose figures a report shows.
const MinGroupSize = 5

func (g Group) isSmall() bool {
	isFew := func(count int) bool { return count > 0 && count < MinGroupSize }
	return isFew(g.ParticipantCount) || isFew(g.ActiveCount)
}

func (g *Group) suppress() {
	*g = Group{Key: g.Key, DistrictName: g.DistrictName, IsSuppressed: true}
}

// suppressSmallGroups hides the small groups of one table. The total minus the
// visible rows gives the sum of the hidden ones, so while that sum is itself
// small, it hides the smallest visible group too.
func suppressSmallGroups(groups []Group) {
	var hidden Group
	var visible []*Group
	for index := range groups {
		if group := &groups[index]; group.isSmall() {
			hidden = hidden.add(*group)
			group.suppress()
		} else {
			visible = append(visible, group)
		}
	}
	slices.SortStableFunc(visible, func(a, b *Group) int { return cmp.Compare(a.ParticipantCount, b.ParticipantCount) })
	for _, group := range visible {
		if !hidden.isSmall() {
			return
		}
		hidden = hidden.add(*group)
		group.suppress()
	}
}
