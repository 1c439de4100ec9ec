package ranking

import "sanpoint.app/server/internal/postgres/db"

// storedList is a group as the snapshot holds it. Leaders who were deleted or
// suspended since then have no nickname, and everyone below them moves up.
type storedList db.GetRankingRow

func (l storedList) listRows() []Row {
	rows := make([]Row, 0, listLength)
	for index, nickname := range l.LeaderNicknames {
		if nickname == "" || len(rows) == listLength {
			continue
		}
		row := Row{Rank: len(rows) + 1, Nickname: nickname, Steps: l.LeaderSteps[index], IsOwn: index+1 == l.OwnLeaderPosition}
		if previous := len(rows) - 1; previous >= 0 && rows[previous].Steps == row.Steps {
			row.Rank = rows[previous].Rank
		}
		rows = append(rows, row)
	}
	return rows
}

func (l storedList) getOwnRow(nickname string) *Row {
	return &Row{Rank: l.OwnRank - l.countRemovedAbove(l.OwnSteps), Nickname: nickname, Steps: l.OwnSteps, IsOwn: true}
}

// hasOwnRow is false for a resident who joined the group after the snapshot and
// would be missing from its leaders.
func (l storedList) hasOwnRow() bool {
	if l.OwnLeaderPosition > 0 {
		return true
	}
	return l.OwnRank > 0 && l.ParticipantCount > len(l.LeaderSteps) && l.OwnSteps <= l.LeaderSteps[len(l.LeaderSteps)-1]
}

func (l storedList) countRemovedAbove(steps int) int {
	removedCount := 0
	for index, nickname := range l.LeaderNicknames {
		if nickname == "" && l.LeaderSteps[index] > steps {
			removedCount++
		}
	}
	return removedCount
}
