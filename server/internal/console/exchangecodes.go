package console

import (
	"github.com/google/uuid"

	"sanpoint.app/server/internal/exchange"
)

// exchangeWithFields is an exchange with the names of its code inputs.
type exchangeWithFields struct {
	exchange.Review
	Fields []string
}

func (c *console) showTypedCodeForm(r *request) error {
	exchangeIDs := r.form.getIDs("ids")
	if exchangeIDs == nil {
		return r.form.getError()
	}
	var waiting []exchangeWithFields
	for _, exchangeID := range exchangeIDs {
		review, err := c.services.Exchange.GetReview(r.ctx, r.actor, exchangeID)
		if err != nil {
			return err
		}
		if review.Exchange.Status != exchange.StatusRequested {
			continue
		}
		item := exchangeWithFields{Review: review}
		for index := range review.Exchange.Units {
			item.Fields = append(item.Fields, exchange.FormatCodeField(exchangeID, index))
		}
		waiting = append(waiting, item)
	}
	return r.render("exchanges/typed-codes", waiting)
}

func (c *console) fulfilWithTypedCodes(r *request) error {
	expiresOn := r.form.getOptionalDate("expiresOn")
	typedCodesByExchange := map[uuid.UUID][]exchange.Code{}
	for _, exchangeID := range r.form.getIDs("ids") {
		codes := []exchange.Code{} // nil would take codes from stock.
		for index := 0; r.form.values.Has(exchange.FormatCodeField(exchangeID, index)); index++ {
			codes = append(codes, exchange.Code{Value: r.form.getText(exchange.FormatCodeField(exchangeID, index)), ExpiresOn: expiresOn})
		}
		typedCodesByExchange[exchangeID] = codes
	}
	return c.fulfilExchanges(r, typedCodesByExchange)
}

type issuedCodesPage struct {
	exchange.Review
	Codes            []exchange.IssuedCode
	Choices          []option
	ReplacementField string
}

func (c *console) showIssuedCodes(r *request) error {
	review, err := c.getExchangeReview(r)
	if err != nil {
		return err
	}
	data := issuedCodesPage{Review: review, ReplacementField: exchange.FormatCodeField(review.Exchange.ID, 0)}
	if data.Codes, err = c.services.Exchange.RevealCodes(r.ctx, r.actor, review.Exchange.ID); err != nil {
		return err
	}
	for _, code := range data.Codes {
		data.Choices = append(data.Choices, option{Value: code.ID.String(), Label: code.Value})
	}
	return r.render("exchanges/codes", data)
}

func (c *console) replaceIssuedCode(r *request) error {
	exchangeID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	codeID := r.form.getID("codeId")
	var typedCodes []exchange.Code
	if value := r.form.getText(exchange.FormatCodeField(exchangeID, 0)); value != "" {
		typedCodes = []exchange.Code{{Value: value, ExpiresOn: r.form.getOptionalDate("expiresOn")}}
	}
	if err := r.form.getError(); err != nil {
		return err
	}
	if err := c.services.Exchange.ReplaceCode(r.ctx, r.actor, exchangeID, codeID, typedCodes); err != nil {
		return err
	}
	return r.redirect(exchangesPath+"/"+exchangeID.String(), "exchanges.replaced")
}
