package api

import (
	"context"
	"time"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres/db"
)

func (h *handlers) GetPoints(ctx context.Context, _ oapi.GetPointsRequestObject) (oapi.GetPointsResponseObject, error) {
	summary, err := h.services.Ledger.GetSummary(ctx, getResident(ctx).ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetPoints200JSONResponse(toPointsSummary(summary)), nil
}

func (h *handlers) ListPointHistory(ctx context.Context, request oapi.ListPointHistoryRequestObject) (oapi.ListPointHistoryResponseObject, error) {
	var before *time.Time
	if request.Params.Before != nil {
		before = &request.Params.Before.Time
	}
	page, err := h.services.Ledger.ListHistory(ctx, getResident(ctx).ID, request.Params.FiscalYear, before)
	if err != nil {
		return nil, err
	}
	return oapi.ListPointHistory200JSONResponse{
		Lines: mapSlice(page.Lines, toPointHistoryLine), NextBefore: toOptionalDate(page.NextBefore),
	}, nil
}

func toPointsSummary(summary ledger.Summary) oapi.PointsSummary {
	return oapi.PointsSummary{
		FiscalYear:  summary.FiscalYear,
		Balance:     summary.Balance,
		ExpiresOn:   toDate(calendar.FiscalYearEnd(summary.FiscalYear)),
		Date:        toDate(summary.Date),
		EarnedToday: summary.EarnedToday,
		EarlierYears: mapSlice(summary.EarlierYears, func(year db.ListFiscalYearBalancesRow) oapi.ExpiredBalance {
			return oapi.ExpiredBalance{FiscalYear: year.FiscalYear, ExpiredPoints: year.Balance}
		}),
	}
}

func toPointHistoryLine(line ledger.HistoryLine) oapi.PointHistoryLine {
	converted := oapi.PointHistoryLine{
		ID:      line.ID,
		Date:    toDate(line.OccurredOn),
		Kind:    oapi.PointHistoryLineKind(line.Kind),
		Amount:  line.Amount,
		Status:  oapi.PointHistoryLineStatus(line.Status),
		Expired: line.Expired,
		Note:    line.Note,
		Steps:   line.Steps,
	}
	if line.ExchangeID != nil {
		converted.Exchange = &oapi.ExchangeReference{
			ID: *line.ExchangeID, OptionName: line.OptionName, Status: oapi.ExchangeStatus(*line.ExchangeStatus),
		}
	}
	return converted
}
