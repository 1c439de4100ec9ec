package exchange_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/config"
	"sanpoint.app/server/internal/problem"
)

func TestBalanceIsSpentOnceWhenTheDatabaseDefaultsToRepeatableRead(t *testing.T) {
	f := setUp(t, 520)
	f.Exec(`DO $$ BEGIN
		EXECUTE format('ALTER DATABASE %I SET default_transaction_isolation = ''repeatable read''', current_database());
	END $$`)
	replica := f.NewReplica(func(*config.Config) {})
	release := f.HoldLock("SELECT FROM profiles FOR UPDATE")

	codes := make(chan problem.Code, 2)
	for range 2 {
		go func() {
			_, err := replica.Exchange.Create(t.Context(), f.newRequest(1))
			codes <- problem.CodeOf(err)
		}()
	}
	f.WaitUntilBlocked(2)
	release()

	assert.ElementsMatch(t, []problem.Code{"", problem.NotEnoughPoints}, []problem.Code{<-codes, <-codes})
	assert.Equal(t, 20, f.GetBalance(f.profileID))
}
