package exchange_test

import (
	"fmt"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/testkit"
)

const optionID = "a-cashless"

// fixture has a manager and a resident of municipality A.
type fixture struct {
	*testkit.Fixture
	t         *testing.T
	manager   audit.Actor
	profileID uuid.UUID
}

func setUp(t *testing.T, balance int) fixture {
	t.Parallel()
	base := testkit.New(t)
	f := fixture{Fixture: base, t: t, manager: base.CreateActor(audit.Manager, "A"), profileID: base.RegisterResident("A").Profile.ID}
	f.GrantPoints(f.profileID, balance)
	return f
}

func (f fixture) newRequest(units int) exchange.Request {
	return exchange.Request{ProfileID: f.profileID, OptionID: optionID, Units: units, IdempotencyKey: uuid.New()}
}

func (f fixture) createExchange(units int) uuid.UUID {
	created, err := f.Exchange.Create(f.t.Context(), f.newRequest(units))
	require.NoError(f.t, err)
	return created.Exchange.ID
}

func (f fixture) previewFile(text string) (string, error) {
	_, token, err := f.Exchange.PreviewImport(f.t.Context(), f.manager, exchange.Upload{OptionID: optionID, BatchName: "January", File: strings.NewReader(text)})
	return token, err
}

func (f fixture) importFile(text string) {
	token, err := f.previewFile(text)
	require.NoError(f.t, err)
	_, err = f.Exchange.Import(f.t.Context(), f.manager, token)
	require.NoError(f.t, err)
}

func (f fixture) importCodes(codeCount int) {
	lines := []string{"code"}
	for index := range codeCount {
		lines = append(lines, fmt.Sprintf("GIFT-%04d", index))
	}
	f.importFile(strings.Join(lines, "\n"))
}

func (f fixture) fulfil(exchangeID uuid.UUID, typedValues ...string) error {
	var typedCodes []exchange.Code
	for _, value := range typedValues {
		typedCodes = append(typedCodes, exchange.Code{Value: value})
	}
	return f.Exchange.Fulfil(f.t.Context(), f.manager, exchangeID, typedCodes)
}

func (f fixture) reject(exchangeID uuid.UUID) error {
	return f.Exchange.Reject(f.t.Context(), f.manager, exchangeID, exchange.Rejection{Reason: "Second account"})
}

// getCodes returns the codes as the resident sees them.
func (f fixture) getCodes(exchangeID uuid.UUID) (values []string) {
	_, codes, err := f.Exchange.GetOwn(f.t.Context(), f.profileID, exchangeID)
	require.NoError(f.t, err)
	for _, code := range codes {
		values = append(values, code.Value)
	}
	return values
}

func (f fixture) getStock() exchange.Stock {
	stocks, err := f.Exchange.ListStock(f.t.Context(), "A")
	require.NoError(f.t, err)
	return stocks[0]
}

// runConcurrently calls run with each index below count, and counts the results by problem code. "" is success.
func runConcurrently(t *testing.T, count int, run func(index int) error) map[problem.Code]int {
	results := make([]error, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = run(index) })
	}
	group.Wait()
	countsByCode := map[problem.Code]int{}
	for _, err := range results {
		if problem.CodeOf(err) == "" {
			require.NoError(t, err)
		}
		countsByCode[problem.CodeOf(err)]++
	}
	return countsByCode
}
