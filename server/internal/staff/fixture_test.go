package staff_test

import (
	"context"
	"errors"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/mail"
	"sanpoint.app/server/internal/staff"
	"sanpoint.app/server/internal/testkit"
)

const (
	email         = "member@aoba.example"
	password      = "correct horse battery"
	newPassword   = "another long password"
	clientAddress = "192.0.2.1"
)

var linkTokenPattern = regexp.MustCompile(`/console/set-password\?token=(\w+)`)

type fixture struct {
	*testkit.Fixture
	t       *testing.T
	manager audit.Actor
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testkit.New(t)
	return fixture{Fixture: server, t: t, manager: server.CreateActor(audit.Manager, "A")}
}

func (f fixture) invite() staff.Member {
	member, err := f.Staff.Invite(f.t.Context(), f.manager, email, staff.Details{Name: "Member", Role: audit.Operator, Municipality: "A"})
	require.NoError(f.t, err)
	return member
}

// receiveLinkToken runs the mail job and returns the token in the newest message.
func (f fixture) receiveLinkToken() string {
	require.NoError(f.t, f.Staff.SendLinks(f.t.Context()))
	messages := f.Inbox.Messages()
	require.NotEmpty(f.t, messages)
	return linkTokenPattern.FindStringSubmatch(messages[len(messages)-1].Body)[1]
}

// onboard returns an operator of municipality A who has accepted an invitation, and their session token.
func (f fixture) onboard() (staff.Member, string) {
	f.invite()
	sessionToken, err := f.Staff.SetPassword(f.t.Context(), f.receiveLinkToken(), password)
	require.NoError(f.t, err)
	member, err := f.Staff.Authenticate(f.t.Context(), sessionToken)
	require.NoError(f.t, err)
	return member, sessionToken
}

func (f fixture) isSessionLive(sessionToken string) bool {
	_, err := f.Staff.Authenticate(f.t.Context(), sessionToken)
	return err == nil
}

func (f fixture) isLinkLive(linkToken string) bool {
	_, err := f.Staff.GetMemberByLink(f.t.Context(), linkToken)
	return err == nil
}

func (f fixture) canSignIn(password string) bool {
	_, err := f.Staff.SignIn(f.t.Context(), email, password, clientAddress)
	return err == nil
}

type failingSender struct{}

func (failingSender) Send(context.Context, mail.Message) error {
	return errors.New("connection refused")
}

// newServiceWithoutMail returns a service on the same database whose mail server is down.
func (f fixture) newServiceWithoutMail() *staff.Service {
	return staff.NewService(f.Database, f.Clock, f.Limiter, f.Exchange, failingSender{}, f.Config.HashKey, f.Config.PublicURL)
}
