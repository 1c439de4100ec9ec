package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/exchange"
	"sanpoint.app/server/internal/postgres/db"
)

func (h *handlers) ListRewardOptions(ctx context.Context, _ oapi.ListRewardOptionsRequestObject) (oapi.ListRewardOptionsResponseObject, error) {
	options, err := h.services.Exchange.ListOptions(ctx, getResident(ctx).Municipality)
	if err != nil {
		return nil, err
	}
	return oapi.ListRewardOptions200JSONResponse{Options: mapSlice(options, toRewardOption)}, nil
}

func (h *handlers) CreateExchange(ctx context.Context, request oapi.CreateExchangeRequestObject) (oapi.CreateExchangeResponseObject, error) {
	created, err := h.services.Exchange.Create(ctx, exchange.Request{
		ProfileID: getResident(ctx).ID, OptionID: request.Body.OptionID, Units: request.Body.Units,
		IdempotencyKey: request.Params.IdempotencyKey,
	})
	if err != nil {
		return nil, err
	}
	return oapi.CreateExchange201JSONResponse(toExchange(created)), nil
}

func (h *handlers) ListExchanges(ctx context.Context, request oapi.ListExchangesRequestObject) (oapi.ListExchangesResponseObject, error) {
	beforeID, err := parseIDCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.services.Exchange.ListHistory(ctx, getResident(ctx).ID, beforeID)
	if err != nil {
		return nil, err
	}
	return oapi.ListExchanges200JSONResponse{Exchanges: mapSlice(page.Exchanges, toExchange), NextCursor: formatIDCursor(page.NextBeforeID)}, nil
}

func (h *handlers) GetExchange(ctx context.Context, request oapi.GetExchangeRequestObject) (oapi.GetExchangeResponseObject, error) {
	found, codes, err := h.services.Exchange.GetOwn(ctx, getResident(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	summary := toExchange(found)
	return oapi.GetExchange200JSONResponse{
		ID: summary.ID, Option: summary.Option, Units: summary.Units, Points: summary.Points, Status: summary.Status,
		CreatedAt: summary.CreatedAt, ResolvedAt: summary.ResolvedAt, RejectionReason: summary.RejectionReason,
		GiftCodes: mapSlice(codes, func(code exchange.IssuedCode) oapi.GiftCode {
			return oapi.GiftCode{Code: code.Value, ExpiresOn: toOptionalDate(code.ExpiresOn)}
		}),
	}, nil
}

func toRewardOption(option db.RewardOption) oapi.RewardOption {
	return oapi.RewardOption{
		ID: option.ID, Name: option.Name, Kind: oapi.RewardOptionKind(option.Kind),
		PointsPerUnit: option.PointsPerUnit, Instructions: option.Instructions,
	}
}

func toExchange(row exchange.Exchange) oapi.Exchange {
	return oapi.Exchange{
		ID:              row.Exchange.ID,
		Option:          toRewardOption(row.RewardOption),
		Units:           row.Exchange.Units,
		Points:          row.Exchange.Points,
		Status:          oapi.ExchangeStatus(row.Exchange.Status),
		CreatedAt:       row.Exchange.CreatedAt,
		ResolvedAt:      row.Exchange.ResolvedAt,
		RejectionReason: row.Exchange.RejectionReason,
	}
}
