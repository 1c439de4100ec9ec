package api_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/testkit"
)

const (
	distinctNickname = "Zinnia Zephyr"
	staffFreeText    = "Phoned the resident at home"
)

// setUpDeletion returns a resident who has used every feature. They have 1,033
// points, 50 pending points, and an open, a fulfilled and a rejected exchange.
func setUpDeletion(t *testing.T) *populatedFixture {
	f := setUpPopulatedFixture(t, 1499)
	ctx, profile := t.Context(), f.resident.Profile
	f.Exec("UPDATE profiles SET nickname = $1", distinctNickname)
	f.resident.Token = testkit.Decode[oapi.Session](f.Send(newRedeemRequest(f.issueCode(), testkit.BirthYear)), 200).Token

	for _, operationID := range []string{
		"uploadActivity", "checkInToEvent", "markNoticeRead", "updatePushToken", "issueTransferCode", "issueRecoveryCode",
		"deleteWalk", "createWalk", "deleteHealthRecord", "createHealthRecord",
	} {
		f.requireSuccess(f.newRequest(operationID))
	}
	f.AppendEntry(profile.ID, ledger.Entry{Kind: ledger.KindCorrection, Amount: 1, Note: staffFreeText})
	require.NoError(t, f.Exchange.Fulfil(ctx, f.manager, f.requestExchange(), []exchange.Code{{Value: "GIFT-0001"}}))
	require.NoError(t, f.Exchange.Reject(ctx, f.manager, f.requestExchange(), exchange.Rejection{Reason: staffFreeText}))
	_, err := f.Checkup.Create(ctx, f.manager, "A", checkup.Input{
		ParticipantNumber: profile.ParticipantNumber, Kind: ledger.KindCheckup, TakenOn: testkit.ParseDate("2027-01-15"),
	})
	require.NoError(t, err)
	f.Exec(`INSERT INTO municipality_moves (id, profile_id, moved_on, from_municipality, from_district_id, to_municipality, points)
		VALUES (gen_random_uuid(), $1, '2027-01-15', 'B', 'b-harbor', 'A', 0)`, profile.ID)
	require.NoError(t, f.Activity.AwardStepPoints(ctx))
	require.NoError(t, f.Ranking.Rebuild(ctx))
	return f
}

func (f *populatedFixture) issueCode() string {
	return testkit.Decode[oapi.TransferCode](f.Send(f.newRequest("issueTransferCode")), 201).Code
}

func (f *populatedFixture) deleteAccount() {
	f.requireSuccess(f.newRequest("deleteAccount"))
}

func (f *populatedFixture) queryStrings(query string) []string {
	rows, err := f.Database.Pool.Query(f.t.Context(), query)
	require.NoError(f.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.t, err)
	return values
}

// findTablesContaining searches every column of every table for text.
func (f *populatedFixture) findTablesContaining(text string) []string {
	var matches []string
	for _, table := range f.queryStrings("SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'") {
		if f.QueryInt(fmt.Sprintf("SELECT count(*) FROM %s AS entire_row WHERE strpos(entire_row::text, $1) > 0", table), text) > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

// A failure means that a new table needs a row in setUpDeletion.
func TestDeletionFixtureFillsEveryTableThatRefersToProfiles(t *testing.T) {
	fixture := setUpDeletion(t)
	referringTables := fixture.queryStrings("SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'profiles'::regclass")
	assert.Subset(t, fixture.findTablesContaining(fixture.resident.Profile.ID.String()), referringTables)
}

func TestDeletionLeavesNoRowThatRefersToTheProfile(t *testing.T) {
	fixture := setUpDeletion(t)
	fixture.deleteAccount()
	assert.Empty(t, fixture.findTablesContaining(fixture.resident.Profile.ID.String()))
}

func TestDeletionLeavesNoPersonalText(t *testing.T) {
	fixture := setUpDeletion(t)
	fixture.deleteAccount()
	for _, text := range []string{distinctNickname, staffFreeText, fixture.resident.Profile.ParticipantNumber} {
		assert.Empty(t, fixture.findTablesContaining(text), text)
	}
}

func TestDeletionRemovesTheResidentFromTheCurrentRanking(t *testing.T) {
	fixture := setUpDeletion(t)
	request := testkit.Request{Method: "GET", Path: "/ranking?scope=overall&period=week", Token: fixture.RegisterResident("A").Token}
	require.Len(t, testkit.Decode[oapi.Ranking](fixture.Send(request), 200).Rows, 1)
	fixture.deleteAccount()
	assert.Empty(t, testkit.Decode[oapi.Ranking](fixture.Send(request), 200).Rows)
}

func TestDeletionForfeitsTheBalanceAndTheOpenExchange(t *testing.T) {
	fixture := setUpDeletion(t)
	fixture.deleteAccount()
	assert.Equal(t, -1533, fixture.QueryInt("SELECT sum(amount) FROM point_entries WHERE kind = 'forfeiture'"))
	assert.Zero(t, fixture.QueryInt("SELECT sum(amount) FROM point_entries WHERE status = 'confirmed'"))
}

func TestDeletionDoesNotForfeitExpiredPoints(t *testing.T) {
	fixture := setUpDeletion(t)
	fixture.SetTime("2027-04-01T00:00:00+09:00")
	fixture.deleteAccount()
	assert.Zero(t, fixture.QueryInt("SELECT count(*) FROM point_entries WHERE kind = 'forfeiture'"))
}

func TestDeletionVoidsPendingEntries(t *testing.T) {
	fixture := setUpDeletion(t)
	fixture.deleteAccount()
	assert.Equal(t, []string{"void"}, fixture.queryStrings("SELECT status FROM point_entries WHERE kind = 'checkup'"))
}

func TestDeletionCancelsOnlyOpenExchanges(t *testing.T) {
	fixture := setUpDeletion(t)
	fixture.deleteAccount()
	assert.Equal(t, []string{"cancelled", "fulfilled", "rejected"}, fixture.queryStrings("SELECT status FROM exchanges ORDER BY status"))
}

func TestDeletionLeavesOtherResidentsAlone(t *testing.T) {
	fixture := setUpDeletion(t)
	other := fixture.RegisterResident("A").Profile
	fixture.AppendEntry(other.ID, ledger.Entry{Kind: ledger.KindCheckup, Amount: 50, Pending: true, Note: "kept"})
	fixture.deleteAccount()
	assert.Equal(t, []string{"kept"}, fixture.queryStrings("SELECT note FROM point_entries WHERE status = 'pending'"))
}

func TestRepeatedDeletionReportsARevokedSession(t *testing.T) {
	fixture := setUpDeletion(t)
	fixture.deleteAccount()
	assert.Equal(t, oapi.ProblemCodeSessionRevoked, fixture.Send(fixture.newRequest("deleteAccount")).RequireProblem(401).Code)
}

func TestSummaryCountsWhatDeletionRemoves(t *testing.T) {
	fixture := setUpDeletion(t)
	assert.Equal(t, oapi.AccountSummary{
		HasRecoveryCode: true, Balance: 1033, PendingPoints: 50, OpenExchangeCount: 1,
		GiftCodeCount: 1, HealthRecordCount: 1, WalkCount: 1, ActivityDayCount: 1,
	}, testkit.Decode[oapi.AccountSummary](fixture.Send(fixture.newRequest("getAccountSummary")), 200))
}
