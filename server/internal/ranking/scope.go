package ranking

import (
	"strconv"
	"time"
)

// Scope is the attribute by which residents are grouped.
type Scope string

// The scopes.
const (
	Overall      Scope = "overall"
	AgeBand      Scope = "age_band"
	Gender       Scope = "gender"
	Municipality Scope = "municipality"
	District     Scope = "district"
)

var scopes = []Scope{Overall, AgeBand, Gender, Municipality, District}

// attributes decide a resident's group in each scope.
type attributes struct {
	ageBand      int
	gender       string
	municipality string
	districtID   string
}

func computeAgeBand(birthYear int, now time.Time) int {
	return (now.Year() - birthYear) / 10 * 10
}

// getGroupKey returns the key of the group in scope, or "" when the attributes belong to none.
func (a attributes) getGroupKey(scope Scope) string {
	switch scope {
	case AgeBand:
		return "age_band:" + strconv.Itoa(a.ageBand)
	case Gender:
		if a.gender == "unanswered" {
			return ""
		}
		return "gender:" + a.gender
	case Municipality:
		return "municipality:" + a.municipality
	case District:
		return "district:" + a.districtID
	default:
		return "overall"
	}
}
