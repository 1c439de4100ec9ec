package console_test

import (
	"cmp"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/console"
	"sanpoint.app/server/internal/testkit"
)

// accessCase states who may call one route. Each area registers its cases in its own test file.
type accessCase struct {
	pattern string
	role    audit.Role
	// arrange creates data in municipality A and returns a valid request. It may
	// be nil when the route has no parameters and shows no stored data.
	arrange func(*testing.T, *testkit.Fixture) accessRequest
}

type accessRequest struct {
	// path defaults to the path of the pattern.
	path  string
	form  url.Values
	files map[string][]byte
	// namesRecord marks a request whose form or query names a record of
	// municipality A. A pattern with a parameter always does.
	namesRecord bool
	// privateText is in the response for municipality A's staff, and in nobody else's.
	privateText string
}

var accessCases = map[string]accessCase{}

func registerAccessCases(cases ...accessCase) {
	for _, testCase := range cases {
		accessCases[testCase.pattern] = testCase
	}
}

func TestEveryRouteHasAnAccessCaseWithItsRole(t *testing.T) {
	expectedRoles := map[string]audit.Role{}
	for pattern, testCase := range accessCases {
		expectedRoles[pattern] = testCase.role
	}
	assert.Equal(t, expectedRoles, console.ListRouteRoles())
}

func TestRouteAccess(t *testing.T) {
	t.Parallel()
	for _, pattern := range slices.Sorted(maps.Keys(accessCases)) {
		if accessCases[pattern].role == console.Anyone {
			continue
		}
		t.Run(pattern, func(t *testing.T) {
			t.Parallel()
			newAccessCheck(t, accessCases[pattern]).run(t)
		})
	}
}

type accessCheck struct {
	accessRequest
	fixture *testkit.Fixture
	method  string
	role    audit.Role
}

func newAccessCheck(t *testing.T, testCase accessCase) accessCheck {
	method, path, _ := strings.Cut(testCase.pattern, " ")
	check := accessCheck{fixture: testkit.New(t), method: method, role: testCase.role}
	if testCase.arrange != nil {
		check.accessRequest = testCase.arrange(t, check.fixture)
	}
	check.path = cmp.Or(check.path, path)
	check.namesRecord = check.namesRecord || strings.Contains(path, "{")
	return check
}

func (c accessCheck) run(t *testing.T) {
	t.Run("refuses a signed-out user", func(t *testing.T) {
		result := c.sendWithoutEffect(newClient(t, c.fixture)).requireStatus(http.StatusSeeOther)
		assert.Contains(t, result.Header().Get("Location"), "/console/sign-in?")
	})
	for _, role := range []audit.Role{audit.Operator, audit.Manager} {
		if !role.Includes(c.role) {
			t.Run("refuses the "+string(role), func(t *testing.T) {
				c.sendWithoutEffect(signIn(t, c.fixture, role, "A")).requireStatus(http.StatusForbidden)
			})
		}
	}
	t.Run("keeps out the other municipality", func(t *testing.T) {
		result := c.sendWithoutEffect(signIn(t, c.fixture, audit.Manager, "B"))
		if c.namesRecord {
			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, result.Code)
		}
	})
	// Without this control, a malformed request would pass every refusal above.
	t.Run("admits the "+string(c.role), func(t *testing.T) {
		municipality := "A"
		if c.role == audit.Admin {
			municipality = ""
		}
		result := c.send(signIn(t, c.fixture, c.role, municipality))
		require.Less(t, result.Code, http.StatusBadRequest, result.getText("main"))
		assert.NotContains(t, result.Header().Get("Location"), "/console/sign-in?")
		assert.Contains(t, result.Body.String(), c.privateText)
		assert.Zero(t, c.fixture.QueryInt("SELECT count(*) FROM audit_entries WHERE 'audit.action.' || action <> ALL($1)", readMessageIDs(t, "en")),
			"audit entries whose action has no message")
	})
}

// sendWithoutEffect checks that the request neither shows nor changes municipality A's data.
// Every staff write leaves an audit entry.
func (c accessCheck) sendWithoutEffect(sender *client) response {
	const countEntries = "SELECT count(*) FROM audit_entries WHERE municipality IS DISTINCT FROM 'B'"
	entryCount := c.fixture.QueryInt(countEntries)
	result := c.send(sender)
	assert.Equal(sender.t, entryCount, c.fixture.QueryInt(countEntries), "audit entry count")
	if c.privateText != "" {
		assert.NotContains(sender.t, result.Body.String(), c.privateText)
	}
	return result
}

func (c accessCheck) send(sender *client) response {
	switch {
	case c.method == http.MethodGet:
		return sender.get(c.path)
	case c.files != nil:
		return sender.upload(c.path, c.form, c.files)
	default:
		return sender.post(c.path, c.form)
	}
}
