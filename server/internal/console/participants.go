package console

import (
	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/participant"
	"sanpoint.app/server/internal/postgres/db"
)

const participantsPath = "/console/participants"

func (c *console) listParticipantRoutes() []route {
	return []route{
		{pattern: "GET /console/participants", role: audit.Operator, handle: c.showParticipants},
		{pattern: "GET /console/participants/{id}", role: audit.Operator, handle: c.showParticipant},
		{pattern: "POST /console/participants/{id}/reset-nickname", role: audit.Operator, handle: c.resetParticipantNickname},
		{pattern: "POST /console/participants/{id}/correct", role: audit.Manager, handle: c.correctParticipantPoints, formPage: c.showParticipant},
		{pattern: "POST /console/participants/{id}/suspend", role: audit.Manager, handle: c.suspendParticipant, formPage: c.showParticipant},
		{pattern: "POST /console/participants/{id}/reinstate", role: audit.Manager, handle: c.reinstateParticipant},
		{pattern: "POST /console/participants/{id}/move", role: audit.Manager, handle: c.moveParticipant, formPage: c.showParticipant},
	}
}

type participantListPage struct {
	Page          page[db.Profile]
	Search        participant.Search
	DistrictNames map[string]localized.Text
}

func (c *console) showParticipants(r *request) error {
	pageRange := r.getPageRange()
	search := participant.Search{
		Municipality: r.municipality, Query: r.form.getText("q"), IsSuspendedOnly: r.form.getBool("suspended"),
		Limit: pageRange.limit, Offset: pageRange.offset,
	}
	profiles, err := c.services.Participant.Search(r.ctx, r.actor, search)
	if err != nil {
		return err
	}
	districts, err := c.services.Participant.ListDistricts(r.ctx)
	if err != nil {
		return err
	}
	data := participantListPage{Page: newPage(r, profiles), Search: search, DistrictNames: map[string]localized.Text{}}
	for _, district := range districts {
		data.DistrictNames[district.ID] = district.Name
	}
	return r.render("participants/list", data)
}

type participantPage struct {
	Profile      db.Profile
	DistrictName localized.Text
	Points       ledger.Summary
	Page         page[db.ListParticipantEntriesRow]
	// OtherDistricts are the active districts of OtherMunicipality.
	OtherDistricts    []option
	OtherMunicipality string
	SuspensionReasons []string
	CorrectionKey     uuid.UUID
}

func (c *console) showParticipant(r *request) error {
	profileID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	data := participantPage{SuspensionReasons: participant.SuspensionReasons, CorrectionKey: uuid.New()}
	if data.Profile, err = c.services.Participant.Get(r.ctx, r.actor, profileID); err != nil {
		return err
	}
	if data.Points, err = c.services.Ledger.GetSummary(r.ctx, profileID); err != nil {
		return err
	}
	pageRange := r.getPageRange()
	entries, err := c.services.Participant.ListEntries(r.ctx, data.Profile, pageRange.limit, pageRange.offset)
	if err != nil {
		return err
	}
	data.Page = newPage(r, entries)

	districts, err := c.services.Participant.ListDistricts(r.ctx)
	if err != nil {
		return err
	}
	for _, district := range districts {
		if district.ID == data.Profile.DistrictID {
			data.DistrictName = district.Name
		}
		if district.Active && district.Municipality != data.Profile.Municipality {
			data.OtherMunicipality = district.Municipality
			data.OtherDistricts = append(data.OtherDistricts, option{Value: district.ID, Label: district.Name.In(r.locale.language)})
		}
	}
	return r.render("participants/detail", data)
}
