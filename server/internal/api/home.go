package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
)

func (h *handlers) GetHome(ctx context.Context, request oapi.GetHomeRequestObject) (oapi.GetHomeResponseObject, error) {
	resident := getResident(ctx)
	days, err := h.services.Activity.List(ctx, resident.ID, request.Params.From.Time, request.Params.To.Time)
	if err != nil {
		return nil, err
	}
	profile, err := h.describeProfile(ctx, resident)
	if err != nil {
		return nil, err
	}
	points, err := h.services.Ledger.GetSummary(ctx, resident.ID)
	if err != nil {
		return nil, err
	}
	notices, err := h.services.Notice.ListPublished(ctx, resident, nil)
	if err != nil {
		return nil, err
	}
	return oapi.GetHome200JSONResponse{
		Profile: profile, Points: toPointsSummary(points), Notices: toNoticePage(notices), Activity: toActivityList(days),
	}, nil
}
