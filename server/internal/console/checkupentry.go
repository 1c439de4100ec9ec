package console

import (
	"net/http"
	"net/url"
	"strings"
	"time"

	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/problem"
)

const (
	recentCheckupCount    = 8
	maxCheckupPreviewRows = 100
)

// showCheckupForm also lists the latest entries, so that staff see each scan arrive.
func (c *console) showCheckupForm(r *request) error {
	r.form.setDefault("kind", ledger.KindCheckup)
	r.form.setDefault("takenOn", c.services.Clock.Now().Format(time.DateOnly))
	recent, err := c.services.Checkup.List(r.ctx, r.actor, checkup.Query{
		Municipality: r.municipality, Status: ledger.StatusPending, Limit: recentCheckupCount,
	})
	if err != nil {
		return err
	}
	return r.render("checkups/new", recent)
}

// createCheckup returns to the form with the same kind and date, ready for the next resident.
func (c *console) createCheckup(r *request) error {
	input := checkup.Input{
		ParticipantNumber: r.form.getText("participantNumber"), Kind: r.form.getText("kind"), TakenOn: r.form.getDate("takenOn"),
	}
	if err := r.form.getError(); err != nil {
		return err
	}
	resident, err := c.services.Checkup.Create(r.ctx, r.actor, r.municipality, input)
	if err != nil {
		return err
	}
	kept := url.Values{"kind": {input.Kind}, "takenOn": {input.TakenOn.Format(time.DateOnly)}}
	return r.redirect(checkupsPath+"/new?"+kept.Encode(), "checkups.created",
		"Nickname", resident.Nickname, "Number", formatParticipantNumber(resident.ParticipantNumber))
}

type checkupImportPage struct {
	Faults      *csvFaults
	MaxRowCount int
}

type checkupPreviewPage struct {
	Shown       []checkup.Candidate
	RowCount    int
	TotalPoints int
	// CSV carries the checked rows to the save step, which checks them again.
	CSV string
}

func (c *console) showCheckupImport(r *request) error {
	return renderCheckupImport(r, nil)
}

func renderCheckupImport(r *request, faults *csvFaults) error {
	if faults != nil {
		r.status = http.StatusUnprocessableEntity
	}
	return r.render("checkups/import", checkupImportPage{Faults: faults, MaxRowCount: checkup.MaxBatchSize})
}

func sendCheckupTemplate(r *request) error {
	return r.sendDownload("checkups.csv", "text/csv; charset=utf-8", []byte(checkup.FormatCSV(nil)+"\n"))
}

func (c *console) previewCheckupImport(r *request) error {
	content, encoding := r.form.getCSVFile()
	if err := r.form.getError(); err != nil {
		return err
	}
	file := checkup.File{Content: content, Encoding: encoding, DefaultKind: r.form.getText("defaultKind")}
	candidates, err := c.services.Checkup.PreviewImport(r.ctx, r.actor, r.municipality, file)
	if faults := toCSVFaults(err); faults != nil {
		return renderCheckupImport(r, faults)
	}
	if err != nil {
		return err
	}
	preview := checkupPreviewPage{
		Shown: candidates[:min(len(candidates), maxCheckupPreviewRows)], RowCount: len(candidates), CSV: checkup.FormatCSV(candidates),
	}
	for _, candidate := range candidates {
		preview.TotalPoints += checkup.PointsOf(candidate.Kind)
	}
	return r.render("checkups/preview", preview)
}

func (c *console) saveCheckupImport(r *request) error {
	file := checkup.File{Content: strings.NewReader(r.form.getText("csv"))}
	rowCount, err := c.services.Checkup.Import(r.ctx, r.actor, r.municipality, file)
	if toCSVFaults(err) != nil {
		// The faults' row numbers are not those of the uploaded file.
		return problem.New(problem.Conflict, "previewed rows are no longer valid")
	}
	if err != nil {
		return err
	}
	return r.redirect(checkupsPath, "checkups.imported", "Count", rowCount)
}
