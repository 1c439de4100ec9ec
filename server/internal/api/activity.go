package api

import (
	"context"

	"sanpoint.app/server/internal/activity"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/postgres/db"
)

func (h *handlers) ListActivity(ctx context.Context, request oapi.ListActivityRequestObject) (oapi.ListActivityResponseObject, error) {
	days, err := h.services.Activity.List(ctx, getResident(ctx).ID, request.Params.From.Time, request.Params.To.Time)
	if err != nil {
		return nil, err
	}
	return oapi.ListActivity200JSONResponse(toActivityList(days)), nil
}

func (h *handlers) UploadActivity(ctx context.Context, request oapi.UploadActivityRequestObject) (oapi.UploadActivityResponseObject, error) {
	rejected, err := h.services.Activity.Upload(ctx, getResident(ctx), mapSlice(request.Body.Days, fromStepCount))
	if err != nil {
		return nil, err
	}
	return oapi.UploadActivity200JSONResponse{Rejected: mapSlice(rejected, toRejectedDay)}, nil
}

func fromStepCount(day oapi.StepCount) activity.StepCount {
	return activity.StepCount{Date: day.Date.Time, Steps: day.Steps, DistanceM: valueOrZero(day.DistanceM), Source: string(day.Source)}
}

func toRejectedDay(day activity.RejectedDay) oapi.RejectedDay {
	return oapi.RejectedDay{Date: toDate(day.Date), Error: toFieldError(day.Error)}
}

func toActivityList(days []db.DailyActivity) oapi.ActivityList {
	return oapi.ActivityList{Days: mapSlice(days, toDailyActivity)}
}

func toDailyActivity(day db.DailyActivity) oapi.DailyActivity {
	return oapi.DailyActivity{
		Date: toDate(day.Date), Steps: day.Steps, DistanceM: day.DistanceM, Kcal: day.Kcal, Source: oapi.ActivitySource(day.Source),
	}
}
