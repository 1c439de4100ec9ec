package console

import (
	"slices"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/typedcode"
)

const exchangesPath = "/console/exchanges"

var exchangeStatuses = []string{exchange.StatusRequested, exchange.StatusFulfilled, exchange.StatusRejected, exchange.StatusCancelled}

func (c *console) listExchangeRoutes() []route {
	return []route{
		{pattern: "GET /console/exchanges", role: audit.Operator, handle: c.showExchanges},
		{pattern: "POST /console/exchanges/fulfil", role: audit.Operator, handle: c.fulfilSelectedExchanges, formPage: c.showExchanges},
		{pattern: "GET /console/exchanges/typed-codes", role: audit.Operator, handle: c.showTypedCodeForm, formPage: c.showExchanges},
		{pattern: "POST /console/exchanges/typed-codes", role: audit.Operator, handle: c.fulfilWithTypedCodes, formPage: c.showTypedCodeForm},
		{pattern: "GET /console/exchanges/{id}", role: audit.Operator, handle: c.showExchangeReview},
		{pattern: "POST /console/exchanges/{id}/fulfil", role: audit.Operator, handle: c.fulfilExchange, formPage: c.showExchangeReview},
		{pattern: "POST /console/exchanges/{id}/reject", role: audit.Operator, handle: c.rejectExchange, formPage: c.showExchangeReview},
		{pattern: "GET /console/exchanges/{id}/codes", role: audit.Operator, handle: c.showIssuedCodes},
		{pattern: "POST /console/exchanges/{id}/codes", role: audit.Manager, handle: c.replaceIssuedCode, formPage: c.showIssuedCodes},
	}
}

type exchangeListPage struct {
	Page     page[exchange.QueueRow]
	Filter   exchange.QueueFilter
	Statuses []string
	Stocks   []exchange.Stock
	Options  []option
	// CanSelect is set on the queue, where every row is waiting.
	CanSelect   bool
	selectedIDs []string
}

// IsSelected keeps the ticks when a bulk action is refused.
func (p exchangeListPage) IsSelected(exchangeID uuid.UUID) bool {
	return slices.Contains(p.selectedIDs, exchangeID.String())
}

func (c *console) showExchanges(r *request) (err error) {
	pageRange := r.getPageRange()
	filter := exchange.QueueFilter{
		Municipality: r.municipality, Status: r.form.getText("status"), OptionID: r.form.getText("option"),
		ParticipantNumber: typedcode.Normalize(r.form.getText("q")), Limit: pageRange.limit, Offset: pageRange.offset,
	}
	if !slices.Contains(exchangeStatuses, filter.Status) {
		filter.Status = exchange.StatusRequested
	}
	rows, err := c.services.Exchange.ListQueue(r.ctx, r.actor, filter)
	if err != nil {
		return err
	}
	stocks, err := c.services.Exchange.ListStock(r.ctx, r.municipality)
	if err != nil {
		return err
	}
	return r.render("exchanges/list", exchangeListPage{
		Page: newPage(r, rows), Filter: filter, Statuses: exchangeStatuses, Stocks: stocks, Options: r.toRewardChoices(stocks),
		CanSelect: filter.Status == exchange.StatusRequested && filter.ParticipantNumber == "", selectedIDs: r.form.values["ids"],
	})
}

func (c *console) fulfilSelectedExchanges(r *request) error {
	fromStock := map[uuid.UUID][]exchange.Code{}
	for _, exchangeID := range r.form.getIDs("ids") {
		fromStock[exchangeID] = nil
	}
	return c.fulfilExchanges(r, fromStock)
}

func (c *console) fulfilExchanges(r *request, typedCodesByExchange map[uuid.UUID][]exchange.Code) error {
	if err := r.form.getError(); err != nil {
		return err
	}
	if err := c.services.Exchange.FulfilAll(r.ctx, r.actor, typedCodesByExchange); err != nil {
		return err
	}
	return r.redirect(exchangesPath, "exchanges.fulfilled", "Count", len(typedCodesByExchange))
}

func (c *console) countWaitingExchanges(r *request) (int, error) {
	waiting, err := c.services.Exchange.CountWaiting(r.ctx, r.municipality)
	return waiting.ExchangeCount, err
}

func (r *request) toRewardChoices(stocks []exchange.Stock) []option {
	choices := make([]option, len(stocks))
	for index, stock := range stocks {
		choices[index] = option{Value: stock.RewardOption.ID, Label: stock.RewardOption.Name.In(r.locale.language)}
	}
	return choices
}
