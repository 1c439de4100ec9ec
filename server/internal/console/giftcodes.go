package console

import (
	"net/http"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/postgres/db"
)

const (
	giftCodesPath = "/console/gift-codes"
	// maxImportBodyBytes holds the preview token of the largest file.
	maxImportBodyBytes = 9 << 20
)

func (c *console) listGiftCodeRoutes() []route {
	return []route{
		{pattern: "GET /console/gift-codes", role: audit.Operator, handle: c.showGiftCodeStock},
		{pattern: "GET /console/gift-codes/import", role: audit.Operator, handle: c.showGiftCodeImport},
		{
			pattern: "POST /console/gift-codes/import", role: audit.Operator, handle: c.previewGiftCodes,
			formPage: c.showGiftCodeImport, maxBodyBytes: maxCSVBodyBytes,
		},
		{
			pattern: "POST /console/gift-codes", role: audit.Operator, handle: c.importGiftCodes,
			formPage: c.showGiftCodeImport, maxBodyBytes: maxImportBodyBytes,
		},
		{pattern: "POST /console/gift-codes/{id}/withdraw", role: audit.Manager, handle: c.withdrawGiftCodeBatch},
	}
}

type giftCodeStockPage struct {
	Stocks          []exchange.Stock
	Page            page[db.ListGiftCodeBatchesRow]
	MinValidityDays int
}

func (c *console) showGiftCodeStock(r *request) error {
	stocks, err := c.services.Exchange.ListStock(r.ctx, r.municipality)
	if err != nil {
		return err
	}
	pageRange := r.getPageRange()
	batches, err := c.services.Exchange.ListBatches(r.ctx, r.municipality, pageRange.limit, pageRange.offset)
	if err != nil {
		return err
	}
	return r.render("giftCodes/stock", giftCodeStockPage{Stocks: stocks, Page: newPage(r, batches), MinValidityDays: exchange.MinValidityDays})
}

type giftCodeImportPage struct {
	Options []option
	Faults  *csvFaults
}

func (c *console) showGiftCodeImport(r *request) error {
	return c.renderGiftCodeImport(r, nil)
}

// renderGiftCodeImport shows the upload form, with the faults of the file when importErr has any.
// It returns any other importErr unchanged.
func (c *console) renderGiftCodeImport(r *request, importErr error) error {
	faults := toCSVFaults(importErr)
	if faults != nil {
		r.status = http.StatusUnprocessableEntity
	} else if importErr != nil {
		return importErr
	}
	stocks, err := c.services.Exchange.ListStock(r.ctx, r.municipality)
	if err != nil {
		return err
	}
	return r.render("giftCodes/import", giftCodeImportPage{Options: r.toRewardChoices(stocks), Faults: faults})
}

func (c *console) importGiftCodes(r *request) error {
	codeCount, err := c.services.Exchange.Import(r.ctx, r.actor, r.form.getText("token"))
	if err != nil {
		return c.renderGiftCodeImport(r, err)
	}
	return r.redirect(giftCodesPath, "giftCodes.imported", "Count", codeCount)
}

func (c *console) withdrawGiftCodeBatch(r *request) error {
	batchID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	if err := c.services.Exchange.WithdrawBatch(r.ctx, r.actor, batchID); err != nil {
		return err
	}
	return r.redirect(giftCodesPath, "giftCodes.withdrawn")
}
