package program

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

// The values of reward_options.kind.
const (
	KindGiftCode = "gift_code"
	KindVoucher  = "voucher"
)

const maxInstructionsLength = 1000

// RewardText is what residents read about a reward option.
type RewardText struct {
	Name         localized.Text
	Instructions localized.Text
}

func (t RewardText) findErrors() problem.FieldErrors {
	var invalid problem.FieldErrors
	checkName(&invalid, t.Name)
	localized.Require(&invalid, "instructions", t.Instructions, maxInstructionsLength)
	return invalid
}

// ListRewardOptions returns the active options, then the retired ones.
func (s *Settings) ListRewardOptions(ctx context.Context, municipality string) ([]db.RewardOption, error) {
	return s.database.ListRewardOptions(ctx, municipality)
}

// GetRewardOption returns an option that actor may change.
func (s *Settings) GetRewardOption(ctx context.Context, actor audit.Actor, optionID string) (db.RewardOption, error) {
	option, err := s.database.GetRewardOption(ctx, optionID)
	if postgres.IsNoRows(err) {
		return db.RewardOption{}, problem.New(problem.NotFound, "no reward option has this ID")
	}
	if err != nil {
		return db.RewardOption{}, fmt.Errorf("get reward option: %w", err)
	}
	return option, actor.AuthorizeManager(option.Municipality)
}

// AddRewardOption offers a new option at the program's fixed price. kind is permanent.
func (s *Settings) AddRewardOption(ctx context.Context, actor audit.Actor, municipality, kind string, text RewardText) error {
	invalid := text.findErrors()
	if kind != KindGiftCode && kind != KindVoucher {
		invalid.Add("kind", problem.Invalid, "kind must be gift_code or voucher")
	}
	if err := invalid.Err(); err != nil {
		return err
	}
	option := db.RewardOption{ID: postgres.NewID().String(), Municipality: municipality, Name: text.Name}
	return s.change(ctx, actor, newRewardEntry("reward_option.create", option), func(tx postgres.Tx) error {
		return tx.CreateRewardOption(ctx, db.CreateRewardOptionParams{
			ID: option.ID, Municipality: municipality, Kind: kind, Name: text.Name, Instructions: text.Instructions,
		})
	})
}

// UpdateRewardOption changes the text of option, on past exchanges too.
func (s *Settings) UpdateRewardOption(ctx context.Context, actor audit.Actor, option db.RewardOption, text RewardText) error {
	invalid := text.findErrors()
	if err := invalid.Err(); err != nil {
		return err
	}
	option.Name = text.Name
	return s.change(ctx, actor, newRewardEntry("reward_option.update", option), func(tx postgres.Tx) error {
		return tx.UpdateRewardOption(ctx, db.UpdateRewardOptionParams{ID: option.ID, Name: text.Name, Instructions: text.Instructions})
	})
}

// SetRewardOptionActive retires or restores option. Its open exchanges can be fulfilled either way.
func (s *Settings) SetRewardOptionActive(ctx context.Context, actor audit.Actor, option db.RewardOption, isActive bool) error {
	return s.change(ctx, actor, newRewardEntry(nameActiveAction("reward_option", isActive), option), func(tx postgres.Tx) error {
		return tx.SetRewardOptionActive(ctx, db.SetRewardOptionActiveParams{ID: option.ID, Active: isActive})
	})
}

func newRewardEntry(action string, option db.RewardOption) audit.Entry {
	return audit.Entry{Action: action, Municipality: option.Municipality, TargetID: option.ID, Detail: option.Name.In("ja")}
}
