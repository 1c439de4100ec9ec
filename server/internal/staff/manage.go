package staff

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// OwnAccount refuses a change to the actor's own access, which could leave nobody in charge.
const OwnAccount problem.Code = "own_account"

// Update changes a member's details. A new role or municipality ends their sessions.
func (s *Service) Update(ctx context.Context, actor audit.Actor, staffID uuid.UUID, details Details) error {
	details = details.normalize()
	return s.withMember(ctx, actor, staffID, func(tx postgres.Tx, member Member) error {
		invalid := details.findErrors()
		if err := invalid.Err(); err != nil {
			return err
		}
		if err := actor.AuthorizeManager(details.Municipality); err != nil {
			return err
		}
		err := tx.UpdateStaff(ctx, db.UpdateStaffParams{
			ID: staffID, Name: details.Name, Role: string(details.Role), Municipality: details.Municipality,
		})
		if err != nil {
			return fmt.Errorf("update staff member: %w", err)
		}
		if details.Role == member.Role && details.Municipality == member.Municipality {
			return s.recordAction(ctx, tx, actor, "staff.update", member)
		}
		if staffID == actor.StaffID {
			return problem.New(OwnAccount, "staff cannot change their own role or municipality")
		}
		if err := tx.DeleteSessionsOfStaff(ctx, staffID); err != nil {
			return fmt.Errorf("delete staff sessions: %w", err)
		}
		return audit.Record(ctx, tx, actor, s.clock.Now(), audit.Entry{
			Action: "staff.change_role", Municipality: member.Municipality, TargetID: staffID.String(),
			Detail: fmt.Sprintf("%s: %s → %s", member.Email, describeAccess(member.Role, member.Municipality), describeAccess(details.Role, details.Municipality)),
		})
	})
}

func describeAccess(role audit.Role, municipality string) string {
	return strings.TrimSpace(string(role) + " " + municipality)
}

// SetActive deactivates or reactivates a member. Deactivation ends their sessions and cancels their links.
func (s *Service) SetActive(ctx context.Context, actor audit.Actor, staffID uuid.UUID, isActive bool) error {
	return s.withMember(ctx, actor, staffID, func(tx postgres.Tx, member Member) error {
		if staffID == actor.StaffID {
			return problem.New(OwnAccount, "staff cannot deactivate their own account")
		}
		if err := tx.SetStaffActive(ctx, db.SetStaffActiveParams{ID: staffID, Active: isActive}); err != nil {
			return fmt.Errorf("set staff active to %t: %w", isActive, err)
		}
		if isActive {
			return s.recordAction(ctx, tx, actor, "staff.reactivate", member)
		}
		if err := revokeAccess(ctx, tx, staffID); err != nil {
			return err
		}
		return s.recordAction(ctx, tx, actor, "staff.deactivate", member)
	})
}

// ResendLink cancels a member's links and queues a new invitation or password reset.
func (s *Service) ResendLink(ctx context.Context, actor audit.Actor, staffID uuid.UUID) error {
	return s.withMember(ctx, actor, staffID, func(tx postgres.Tx, member Member) error {
		if !member.IsActive {
			return problem.New(problem.Conflict, "staff member %s is deactivated", staffID)
		}
		if err := tx.DeleteLinksOfStaff(ctx, staffID); err != nil {
			return fmt.Errorf("delete staff links: %w", err)
		}
		if err := s.queueLink(ctx, tx.Queries, member); err != nil {
			return err
		}
		return s.recordAction(ctx, tx, actor, "staff.send_link", member)
	})
}

// withMember calls change in a transaction that has locked the member.
func (s *Service) withMember(ctx context.Context, actor audit.Actor, staffID uuid.UUID, change func(postgres.Tx, Member) error) error {
	return s.database.InTx(ctx, func(tx postgres.Tx) error {
		member, err := readManagedMember(ctx, tx.LockStaff, actor, staffID)
		if err != nil {
			return err
		}
		return change(tx, member)
	})
}

func (s *Service) recordAction(ctx context.Context, tx postgres.Tx, actor audit.Actor, action string, member Member) error {
	return audit.Record(ctx, tx, actor, s.clock.Now(), audit.Entry{
		Action: action, Municipality: member.Municipality, TargetID: member.ID.String(), Detail: member.Email,
	})
}
