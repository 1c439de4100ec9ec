package staff

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/mail"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// EmailTaken is the field code of an address that already has an account.
const EmailTaken problem.FieldCode = "taken"

// Invite creates a member and queues the mail with which they choose a password.
func (s *Service) Invite(ctx context.Context, actor audit.Actor, email string, details Details) (member Member, err error) {
	details = details.normalize()
	if err := actor.AuthorizeManager(details.Municipality); err != nil {
		return Member{}, err
	}
	err = s.database.InTx(ctx, func(tx postgres.Tx) error {
		if member, err = s.create(ctx, tx, foldText(email), details); err != nil {
			return err
		}
		if err := s.queueLink(ctx, tx.Queries, member); err != nil {
			return err
		}
		return s.recordAction(ctx, tx, actor, "staff.invite", member)
	})
	return member, err
}

// CreateAdmin creates an admin from the command line and returns their link. For an
// existing admin it restores access, which is the way back in when mail is down.
func (s *Service) CreateAdmin(ctx context.Context, email, name string) (link Link, err error) {
	err = s.database.InTx(ctx, func(tx postgres.Tx) error {
		member, err := s.findOrCreateAdmin(ctx, tx, foldText(email), name)
		if err != nil {
			return err
		}
		if link, err = s.issueLink(ctx, tx, member); err != nil {
			return err
		}
		return s.recordAction(ctx, tx, member.Actor(), "staff.create_admin", member)
	})
	return link, err
}

func (s *Service) findOrCreateAdmin(ctx context.Context, tx postgres.Tx, email, name string) (Member, error) {
	row, err := tx.GetStaffByEmail(ctx, email)
	if postgres.IsNoRows(err) {
		return s.create(ctx, tx, email, Details{Name: name, Role: audit.Admin}.normalize())
	}
	if err != nil {
		return Member{}, fmt.Errorf("get staff by email: %w", err)
	}
	if audit.Role(row.Role) != audit.Admin {
		return Member{}, problem.InvalidField("email", EmailTaken, "email belongs to an account with role %s", row.Role)
	}
	return toMember(row), tx.SetStaffActive(ctx, db.SetStaffActiveParams{ID: row.ID, Active: true})
}

func (s *Service) create(ctx context.Context, tx postgres.Tx, email string, details Details) (Member, error) {
	invalid := details.findErrors()
	if !mail.IsAddress(email) {
		invalid.Add("email", problem.Invalid, "email must be one email address")
	}
	if err := invalid.Err(); err != nil {
		return Member{}, err
	}
	row, err := tx.CreateStaff(ctx, db.CreateStaffParams{
		Email: email, Name: details.Name, Role: string(details.Role), Municipality: details.Municipality, Now: s.clock.Now(),
	})
	if postgres.IsUniqueViolation(err) {
		return Member{}, problem.InvalidField("email", EmailTaken, "email already has an account")
	}
	if err != nil {
		return Member{}, fmt.Errorf("create staff member: %w", err)
	}
	return toMember(row), nil
}
