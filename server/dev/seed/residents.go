package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/profile"
)

const (
	residentCount = 300
	historyDays   = 330
)

// LoginNicknames are the demo residents that the preview can sign in as, by municipality.
var LoginNicknames = map[string]string{"A": "Sunflower", "B": "Riverside"}

var (
	nicknames = []string{
		"Morning Walker", "Hill Climber", "Park Loop", "Shiba & me", "Green Tea", "Camellia", "Slow and Steady", "Sea Breeze",
		"さんぽ好き", "てくてく", "ひまわり", "あじさい", "朝日", "こもれび", "ぽかぽか", "山歩き", "柴犬とさんぽ", "のんびり", "さくらもち", "青空",
	}
	genders     = []string{"female", "female", "female", "male", "male", "male", "other", "unanswered"}
	districtIDs = map[string][]string{
		"A": {"a-central", "a-east", "a-west", "a-hills"},
		"B": {"b-harbor", "b-north", "b-river"},
	}
)

func (d *demo) loadResidents(ctx context.Context) error {
	for index := range residentCount {
		municipality := []string{"A", "B"}[index%2]
		fields := profile.Fields{
			Nickname:   fmt.Sprintf("%s %d", nicknames[d.random.IntN(len(nicknames))], 1+d.random.IntN(99)),
			BirthYear:  d.now.Year() - min(max(int(63+13*d.random.NormFloat64()), 20), 92),
			Gender:     genders[d.random.IntN(len(genders))],
			DistrictID: districtIDs[municipality][d.random.IntN(len(districtIDs[municipality]))],
			HeightCm:   float64(148 + d.random.IntN(32)),
		}
		accountAgeDays := 60 + d.random.IntN(historyDays-60)
		if index < len(LoginNicknames) {
			fields.Nickname, fields.Gender, fields.BirthYear = LoginNicknames[municipality], "female", 1958
			accountAgeDays = historyDays
		}

		d.clock.Set(d.now.AddDate(0, 0, -accountAgeDays))
		session, err := d.services.Account.Register(ctx, account.Registration{
			Fields: fields, Municipality: municipality, TermsVersion: 1,
			IdempotencyKey: uuid.New(), ClientAddress: fmt.Sprint("demo-", index),
		})
		if err != nil {
			return err
		}
		d.residents = append(d.residents, session.Profile)
	}
	return nil
}
