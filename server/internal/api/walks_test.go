package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/testkit"
)

type walkClient struct {
	*testkit.Fixture
	token string
}

func newWalkClient(t *testing.T) walkClient {
	fixture := testkit.New(t)
	return walkClient{fixture, fixture.RegisterResident("A").Token}
}

func (c walkClient) newWalk() oapi.Walk {
	endedAt := c.Clock.Now().Truncate(time.Second)
	return oapi.Walk{
		ID: uuid.New(), Kind: oapi.WalkKindCourse, StartedAt: endedAt.Add(-20 * time.Minute), EndedAt: endedAt,
		DurationS: 1100, DistanceM: 1270, Steps: 1760, GapIndexes: &[]int{2},
		Path: &oapi.LineString{Type: oapi.LineStringTypeLineString, Coordinates: []orb.Point{{139.48, 35.7}, {139.481, 35.7}, {139.482, 35.701}}},
	}
}

func (c walkClient) upload(walk oapi.Walk) testkit.Response {
	return c.Send(testkit.Request{Method: "POST", Path: "/walks", Token: c.token, Body: walk})
}

func (c walkClient) sendByID(method string, walkID uuid.UUID) testkit.Response {
	return c.Send(testkit.Request{Method: method, Path: "/walks/" + walkID.String(), Token: c.token})
}

func (c walkClient) list(cursor string) testkit.Response {
	path := "/walks"
	if cursor != "" {
		path += "?cursor=" + cursor
	}
	return c.Send(testkit.Request{Method: "GET", Path: path, Token: c.token})
}

func TestUploadedWalkKeepsItsRoute(t *testing.T) {
	t.Parallel()
	client := newWalkClient(t)
	walk := client.newWalk()
	require.Equal(t, 204, client.upload(walk).Code)

	stored := testkit.Decode[oapi.Walk](client.sendByID("GET", walk.ID), 200)
	assert.Equal(t, walk.Path, stored.Path)
	assert.Equal(t, walk.GapIndexes, stored.GapIndexes)
}

func TestWalkWithoutRouteIsStored(t *testing.T) {
	t.Parallel()
	client := newWalkClient(t)
	walk := client.newWalk()
	walk.Path, walk.GapIndexes = nil, nil
	client.upload(walk)

	stored := testkit.Decode[oapi.Walk](client.sendByID("GET", walk.ID), 200)
	assert.Equal(t, 1270, stored.DistanceM)
	assert.Nil(t, stored.Path)
}

func TestLongestRouteFitsTheBodyLimit(t *testing.T) {
	t.Parallel()
	client := newWalkClient(t)
	walk := client.newWalk()
	walk.Path.Coordinates, *walk.GapIndexes = []orb.Point{{-139.123456, -35.123456}}, nil
	for index := 1; index < 10_000; index++ {
		walk.Path.Coordinates = append(walk.Path.Coordinates, walk.Path.Coordinates[0])
		*walk.GapIndexes = append(*walk.GapIndexes, index)
	}
	assert.Equal(t, 204, client.upload(walk).Code)
}

func TestRepeatedWalkUploadChangesNothing(t *testing.T) {
	t.Parallel()
	client := newWalkClient(t)
	walk := client.newWalk()
	client.upload(walk)
	walk.DistanceM = 5
	require.Equal(t, 204, client.upload(walk).Code)

	assert.Equal(t, 1270, testkit.Decode[oapi.Walk](client.sendByID("GET", walk.ID), 200).DistanceM)
}

func TestLateUploadDoesNotRestoreADeletedWalk(t *testing.T) {
	t.Parallel()
	client := newWalkClient(t)
	walk := client.newWalk()
	client.upload(walk)
	require.Equal(t, 204, client.sendByID("DELETE", walk.ID).Code)
	require.Equal(t, 204, client.upload(walk).Code)

	assert.Equal(t, 404, client.sendByID("GET", walk.ID).Code)
}

func TestAnotherResidentCannotReadOrDeleteAWalk(t *testing.T) {
	t.Parallel()
	owner := newWalkClient(t)
	other := walkClient{owner.Fixture, owner.RegisterResident("A").Token}
	walk := owner.newWalk()
	owner.upload(walk)

	assert.Equal(t, 404, other.sendByID("GET", walk.ID).Code)
	other.sendByID("DELETE", walk.ID)
	assert.Equal(t, 200, owner.sendByID("GET", walk.ID).Code)
}

func TestWalkPagesListWalksWithEqualStartTimesOnce(t *testing.T) {
	t.Parallel()
	client := newWalkClient(t)
	template := client.newWalk()
	var expectedIDs []uuid.UUID
	for range 35 {
		template.ID = uuid.New()
		expectedIDs = append(expectedIDs, template.ID)
		client.upload(template)
	}

	first := testkit.Decode[oapi.WalkPage](client.list(""), 200)
	second := testkit.Decode[oapi.WalkPage](client.list(*first.NextCursor), 200)
	var listedIDs []uuid.UUID
	for _, walk := range append(first.Walks, second.Walks...) {
		listedIDs = append(listedIDs, walk.ID)
	}
	assert.ElementsMatch(t, expectedIDs, listedIDs)
	assert.Nil(t, second.NextCursor)
}

func TestMalformedWalkCursorIsRefused(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "cursor", newWalkClient(t).list("yesterday").RequireInvalidField().Field)
}

func TestInvalidWalkNamesTheField(t *testing.T) {
	t.Parallel()
	client := newWalkClient(t)
	for _, test := range []struct {
		expectedField string
		change        func(*oapi.Walk)
	}{
		{"startedAt", func(walk *oapi.Walk) { walk.StartedAt = walk.StartedAt.AddDate(0, 0, -2) }},
		{"endedAt", func(walk *oapi.Walk) { walk.EndedAt = walk.EndedAt.AddDate(0, 0, 2) }},
		{"endedAt", func(walk *oapi.Walk) { walk.EndedAt = walk.StartedAt.Add(-time.Second) }},
		{"durationS", func(walk *oapi.Walk) { walk.DurationS = 1201 }},
		{"distanceM", func(walk *oapi.Walk) { walk.DistanceM = -1 }},
		{"path.coordinates.1", func(walk *oapi.Walk) { walk.Path.Coordinates[1] = orb.Point{35.7, 139.48} }},
		{"path.coordinates", func(walk *oapi.Walk) { walk.Path.Coordinates = make([]orb.Point, 10_001) }},
		{"gapIndexes", func(walk *oapi.Walk) { walk.GapIndexes = &[]int{3} }},
		{"mallId", func(walk *oapi.Walk) { walk.Kind = oapi.WalkKindMall }},
		{"mallId", func(walk *oapi.Walk) { walk.Kind, walk.MallID = oapi.WalkKindMall, new(uuid.New()) }},
	} {
		walk := client.newWalk()
		test.change(&walk)
		assert.Equal(t, test.expectedField, client.upload(walk).RequireInvalidField().Field)
	}
}
