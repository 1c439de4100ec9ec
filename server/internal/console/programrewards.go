package console

import (
	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/program"
)

const rewardOptionsPath = "/console/program/rewards"

func (c *console) listRewardOptionRoutes() []route {
	showOption := c.withRewardOption(c.showRewardOption)
	return []route{
		{pattern: "GET /console/program/rewards", role: audit.Manager, handle: c.showRewardOptions},
		{pattern: "GET /console/program/rewards/new", role: audit.Manager, handle: c.showNewRewardOption},
		{pattern: "POST /console/program/rewards/new", role: audit.Manager, handle: c.addRewardOption, formPage: c.showNewRewardOption},
		{pattern: "GET /console/program/rewards/{id}", role: audit.Manager, handle: showOption},
		{pattern: "POST /console/program/rewards/{id}", role: audit.Manager, handle: c.withRewardOption(c.updateRewardOption), formPage: showOption},
		{pattern: "POST /console/program/rewards/{id}/active", role: audit.Manager, handle: c.withRewardOption(c.setRewardOptionActive)},
	}
}

// withRewardOption passes handle the option that the path names.
func (c *console) withRewardOption(handle func(*request, db.RewardOption) error) func(*request) error {
	return func(r *request) error {
		reward, err := c.services.Settings.GetRewardOption(r.ctx, r.actor, r.PathValue("id"))
		if err != nil {
			return err
		}
		return handle(r, reward)
	}
}

func (c *console) showRewardOptions(r *request) error {
	rewards, err := c.services.Settings.ListRewardOptions(r.ctx, r.municipality)
	if err != nil {
		return err
	}
	return r.render("program/rewards", rewards)
}

func (c *console) showNewRewardOption(r *request) error {
	r.form.setDefault("kind", program.KindGiftCode)
	return r.render("program/reward", nil)
}

func (c *console) addRewardOption(r *request) error {
	text := readRewardText(r.form)
	if err := c.services.Settings.AddRewardOption(r.ctx, r.actor, r.municipality, r.form.getText("kind"), text); err != nil {
		return err
	}
	return r.redirect(rewardOptionsPath, "program.added", "Name", text.Name.In(r.locale.language))
}

func (c *console) showRewardOption(r *request, reward db.RewardOption) error {
	r.form.setDefaultLocalized("name", reward.Name)
	r.form.setDefaultLocalized("instructions", reward.Instructions)
	return r.render("program/reward", reward)
}

func (c *console) updateRewardOption(r *request, reward db.RewardOption) error {
	if err := c.services.Settings.UpdateRewardOption(r.ctx, r.actor, reward, readRewardText(r.form)); err != nil {
		return err
	}
	return r.redirect(rewardOptionsPath, "common.saved")
}

func (c *console) setRewardOptionActive(r *request, reward db.RewardOption) error {
	if err := c.services.Settings.SetRewardOptionActive(r.ctx, r.actor, reward, r.form.getBool("active")); err != nil {
		return err
	}
	return r.redirect(rewardOptionsPath, "common.saved")
}

func readRewardText(f *form) program.RewardText {
	return program.RewardText{Name: f.getLocalized("name"), Instructions: f.getLocalized("instructions")}
}
