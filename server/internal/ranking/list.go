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

func (l storedList) getOwnAttributes() attributes {
	return attributes{ageBand: l.OwnAgeBand, gender: l.OwnGender, municipality: l.OwnMunicipality, districtID: l.OwnDistrictID}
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
