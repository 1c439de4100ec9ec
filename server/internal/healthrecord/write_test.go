package healthrecord_test

import (
	"math/rand/v2"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sanpoint.app/server/internal/healthrecord"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/testkit"
)

// resident is one registered resident's view of the service.
type resident struct {
	*testkit.Fixture
	t  *testing.T
	id uuid.UUID
}

func newResident(t *testing.T) resident {
	fixture := testkit.New(t)
	return resident{Fixture: fixture, t: t, id: fixture.RegisterResident("A").Profile.ID}
}

func newWeightRecord(date string, weightKg float64) healthrecord.Record {
	return healthrecord.Record{ID: uuid.New(), Revision: healthrecord.FirstRevision, Date: testkit.ParseDate(date), WeightKg: &weightKg}
}

func reviseWeight(record healthrecord.Record, weightKg float64) healthrecord.Record {
	record.Revision++
	record.WeightKg = &weightKg
	return record
}

func (r resident) saveRecords(records ...healthrecord.Record) {
	for _, record := range records {
		require.NoError(r.t, r.HealthRecord.Save(r.t.Context(), r.id, record))
	}
}

func (r resident) deleteRecord(record healthrecord.Record) {
	require.NoError(r.t, r.HealthRecord.Delete(r.t.Context(), r.id, record.ID))
}

func (r resident) listWeights() (weights []float64) {
	records, err := r.HealthRecord.List(r.t.Context(), r.id, testkit.ParseDate("2027-01-01"), testkit.ParseDate("2027-01-31"))
	require.NoError(r.t, err)
	for _, record := range records {
		weights = append(weights, *record.WeightKg)
	}
	return weights
}

func (r resident) getLatestWeight() *float64 {
	profile, err := r.Database.GetProfile(r.t.Context(), r.id)
	require.NoError(r.t, err)
	return profile.LatestWeightKg
}

func TestRepeatedCreationStoresOneRecord(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	record := newWeightRecord("2027-01-10", 65)
	r.saveRecords(record, record)
	assert.Equal(t, []float64{65}, r.listWeights())
}

func TestLateRevisionDoesNotUndoLaterOne(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	first := newWeightRecord("2027-01-10", 65)
	second := reviseWeight(first, 66)
	r.saveRecords(reviseWeight(second, 67), second, first)
	assert.Equal(t, []float64{67}, r.listWeights())
}

func TestLateEditDoesNotUndoDeletion(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	record := newWeightRecord("2027-01-10", 65)
	r.saveRecords(record)
	r.deleteRecord(record)
	r.saveRecords(reviseWeight(record, 66))
	assert.Empty(t, r.listWeights())
}

func TestDeletionMayOvertakeCreation(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	record := newWeightRecord("2027-01-10", 65)
	r.deleteRecord(record)
	r.saveRecords(record)
	assert.Empty(t, r.listWeights())
}

func TestConcurrentDuplicatedWritesConverge(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	kept, deleted := newWeightRecord("2027-01-10", 60), newWeightRecord("2027-01-12", 90)
	writes := []func() error{func() error { return r.HealthRecord.Delete(t.Context(), r.id, deleted.ID) }}
	for range 10 {
		kept, deleted = reviseWeight(kept, *kept.WeightKg+1), reviseWeight(deleted, 90)
		for _, record := range []healthrecord.Record{kept, kept, deleted} {
			writes = append(writes, func() error { return r.HealthRecord.Save(t.Context(), r.id, record) })
		}
	}

	var group errgroup.Group
	for _, index := range rand.New(rand.NewPCG(4, 11)).Perm(len(writes)) {
		group.Go(writes[index])
	}
	require.NoError(t, group.Wait())
	assert.Equal(t, []float64{70}, r.listWeights())
	assert.Equal(t, new(70.0), r.getLatestWeight())
}

func TestLatestWeightFollowsDateThenArrival(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	r.saveRecords(newWeightRecord("2027-01-12", 61), newWeightRecord("2027-01-12", 62), newWeightRecord("2027-01-05", 63))
	assert.Equal(t, new(62.0), r.getLatestWeight())
}

func TestLatestWeightFallsBackWhenEditRemovesWeight(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	newest := newWeightRecord("2027-01-12", 62)
	r.saveRecords(newWeightRecord("2027-01-05", 61), newest)
	r.saveRecords(healthrecord.Record{ID: newest.ID, Revision: 2, Date: newest.Date, Pulse: new(70)})
	assert.Equal(t, new(61.0), r.getLatestWeight())
}

func TestLatestWeightIsClearedWithLastRecord(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	record := newWeightRecord("2027-01-12", 62)
	r.saveRecords(record)
	r.deleteRecord(record)
	assert.Nil(t, r.getLatestWeight())
}

func TestFullDateRefusesNewRecordButAcceptsEdit(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	var record healthrecord.Record
	for range 20 {
		record = newWeightRecord("2027-01-12", 62)
		r.saveRecords(record)
	}
	assert.Equal(t, problem.InvalidInput, problem.CodeOf(r.HealthRecord.Save(t.Context(), r.id, newWeightRecord("2027-01-12", 62))))
	assert.NoError(t, r.HealthRecord.Save(t.Context(), r.id, reviseWeight(record, 63)))
}

func TestTodayStartsAtMidnightInProgramTimeZone(t *testing.T) {
	t.Parallel()
	r := newResident(t)
	r.SetTime("2027-01-15T15:01:00Z")
	assert.NoError(t, r.HealthRecord.Save(t.Context(), r.id, newWeightRecord("2027-01-16", 62)))
}

func TestDeletionsAreRateLimited(t *testing.T) {
	t.Parallel()
	f := testkit.New(t)
	profileID := f.RegisterResident("A").Profile.ID
	for range 300 {
		require.NoError(t, f.HealthRecord.Delete(t.Context(), profileID, uuid.New()))
	}
	assert.Equal(t, problem.RateLimited, problem.CodeOf(f.HealthRecord.Delete(t.Context(), profileID, uuid.New())))
}
