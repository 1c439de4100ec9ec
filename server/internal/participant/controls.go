package participant

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/notify"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/typedcode"
)

// SuspensionReasons is a fixed list, because the audit log outlives the account
// and free text could identify the resident.
var SuspensionReasons = []string{"suspected_fraud", "duplicate_account", "lost_phone", "not_resident", "other"}

// Suspend stops the account from earning, exchanging and ranking.
func (s *Service) Suspend(ctx context.Context, actor audit.Actor, profileID uuid.UUID, reason string) error {
	return s.runStaffAction(ctx, actor, profileID, func(action staffAction) error {
		if !slices.Contains(SuspensionReasons, reason) {
			return problem.InvalidField("suspensionReason", problem.Required, "suspensionReason must be one of %v", SuspensionReasons)
		}
		if err := action.tx.SetParticipantSuspension(ctx, db.SetParticipantSuspensionParams{ID: profileID, SuspendedAt: &action.now}); err != nil {
			return fmt.Errorf("suspend profile: %w", err)
		}
		return action.publish(ctx, "participant.suspend", reason, notify.ProfileChanged)
	})
}

// Reinstate ends a suspension.
func (s *Service) Reinstate(ctx context.Context, actor audit.Actor, profileID uuid.UUID) error {
	return s.runStaffAction(ctx, actor, profileID, func(action staffAction) error {
		if err := action.tx.SetParticipantSuspension(ctx, db.SetParticipantSuspensionParams{ID: profileID}); err != nil {
			return fmt.Errorf("reinstate profile: %w", err)
		}
		return action.publish(ctx, "participant.reinstate", "", notify.ProfileChanged)
	})
}

// Move makes the participant a resident of a district of the other municipality.
// The balance moves too. It is refused while an exchange is open or an entry is pending.
func (s *Service) Move(ctx context.Context, actor audit.Actor, profileID uuid.UUID, districtID string) error {
	return s.runStaffAction(ctx, actor, profileID, func(action staffAction) error {
		district, err := action.tx.GetDistrict(ctx, districtID)
		if err != nil && !postgres.IsNoRows(err) {
			return fmt.Errorf("get district: %w", err)
		}
		previous := action.account.Profile.Municipality
		if !district.Active || district.Municipality == previous {
			return problem.InvalidField("districtId", problem.Required, "districtId must be an active district outside municipality %s", previous)
		}
		if err := action.account.RecordMove(ctx, district.Municipality); err != nil {
			return err
		}
		err = action.tx.SetParticipantResidence(ctx, db.SetParticipantResidenceParams{ID: profileID, Municipality: district.Municipality, DistrictID: district.ID})
		if err != nil {
			return fmt.Errorf("set residence: %w", err)
		}
		return action.publish(ctx, "participant.move", previous+" → "+district.Municipality, notify.ProfileChanged)
	})
}

// ResetNickname replaces an offensive nickname with a neutral one.
func (s *Service) ResetNickname(ctx context.Context, actor audit.Actor, profileID uuid.UUID) error {
	return s.runStaffAction(ctx, actor, profileID, func(action staffAction) error {
		err := action.tx.SetParticipantNickname(ctx, db.SetParticipantNicknameParams{ID: profileID, Nickname: "Sanpo " + typedcode.Generate(4)})
		if err != nil {
			return fmt.Errorf("set nickname: %w", err)
		}
		return action.publish(ctx, "participant.reset_nickname", "", notify.ProfileChanged)
	})
}
