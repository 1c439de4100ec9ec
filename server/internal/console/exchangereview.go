package console

import (
	"github.com/google/uuid"

	"sanpoint.app/server/internal/exchange"
)

type exchangeReviewPage struct {
	exchange.Review
	AvailableCount int
	LateUploadDays int
	HighStepCount  int
}

func (c *console) showExchangeReview(r *request) error {
	review, err := c.getExchangeReview(r)
	if err != nil {
		return err
	}
	stocks, err := c.services.Exchange.ListStock(r.ctx, review.Exchange.Municipality)
	if err != nil {
		return err
	}
	data := exchangeReviewPage{Review: review, LateUploadDays: exchange.LateUploadDays, HighStepCount: exchange.HighStepCount}
	for _, stock := range stocks {
		if stock.RewardOption.ID == review.RewardOption.ID {
			data.AvailableCount = stock.AvailableCount
		}
	}
	return r.render("exchanges/review", data)
}

func (c *console) getExchangeReview(r *request) (exchange.Review, error) {
	exchangeID, err := r.getPathID("id")
	if err != nil {
		return exchange.Review{}, err
	}
	return c.services.Exchange.GetReview(r.ctx, r.actor, exchangeID)
}

func (c *console) fulfilExchange(r *request) error {
	exchangeID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	return c.fulfilExchanges(r, map[uuid.UUID][]exchange.Code{exchangeID: nil})
}

func (c *console) rejectExchange(r *request) error {
	exchangeID, err := r.getPathID("id")
	if err != nil {
		return err
	}
	rejection := exchange.Rejection{Reason: r.form.getText("reason"), AcceptsExpiredRefund: r.form.getBool("acceptsExpiredRefund")}
	if err := c.services.Exchange.Reject(r.ctx, r.actor, exchangeID, rejection); err != nil {
		return err
	}
	return r.redirect(exchangesPath, "exchanges.rejected")
}
