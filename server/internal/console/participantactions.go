package console

import (
	"github.com/google/uuid"

	"sanpoint.app/server/internal/participant"
)

func (c *console) correctParticipantPoints(r *request) error {
	correction := participant.Correction{
		Amount: r.form.getInt("amount"), Reason: r.form.getText("reason"), IdempotencyKey: r.form.getID("correctionKey"),
	}
	if err := r.form.getError(); err != nil {
		return err
	}
	return r.changeParticipant("participants.corrected", func(profileID uuid.UUID) error {
		return c.services.Participant.Correct(r.ctx, r.actor, profileID, correction)
	})
}

func (c *console) suspendParticipant(r *request) error {
	return r.changeParticipant("participants.suspendedNow", func(profileID uuid.UUID) error {
		return c.services.Participant.Suspend(r.ctx, r.actor, profileID, r.form.getText("suspensionReason"))
	})
}

func (c *console) reinstateParticipant(r *request) error {
	return r.changeParticipant("participants.reinstated", func(profileID uuid.UUID) error {
		return c.services.Participant.Reinstate(r.ctx, r.actor, profileID)
	})
}

func (c *console) resetParticipantNickname(r *request) error {
	return r.changeParticipant("participants.nicknameReset", func(profileID uuid.UUID) error {
		return c.services.Participant.ResetNickname(r.ctx, r.actor, profileID)
	})
}

// moveParticipant returns to the list, because the participant is no longer the manager's to see.
func (c *console) moveParticipant(r *request) error {
	profileID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	if err := c.services.Participant.Move(r.ctx, r.actor, profileID, r.form.getText("districtId")); err != nil {
		return err
	}
	return r.redirect(participantsPath, "participants.moved")
}

// changeParticipant applies change to the participant of the path and returns to their page.
func (r *request) changeParticipant(flashID string, change func(profileID uuid.UUID) error) error {
	profileID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	if err := change(profileID); err != nil {
		return err
	}
	return r.redirect(participantsPath+"/"+profileID.String(), flashID)
}
