package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/healthrecord"
	"sanpoint.app/server/internal/postgres/db"
)

func (h *handlers) ListHealthRecords(ctx context.Context, request oapi.ListHealthRecordsRequestObject) (oapi.ListHealthRecordsResponseObject, error) {
	profileID := getResident(ctx).ID
	records, err := h.services.HealthRecord.List(ctx, profileID, request.Params.From.Time, request.Params.To.Time)
	if err != nil {
		return nil, err
	}
	response := oapi.ListHealthRecords200JSONResponse{Records: mapSlice(records, toHealthRecord)}
	latest, found, err := h.services.HealthRecord.FindLatest(ctx, profileID)
	if found {
		response.Latest = new(toHealthRecord(latest))
	}
	return response, err
}

func (h *handlers) CreateHealthRecord(ctx context.Context, request oapi.CreateHealthRecordRequestObject) (oapi.CreateHealthRecordResponseObject, error) {
	body := request.Body
	return oapi.CreateHealthRecord204Response{}, h.services.HealthRecord.Save(ctx, getResident(ctx).ID, healthrecord.Record{
		ID: body.ID, Revision: healthrecord.FirstRevision, Date: body.Date.Time,
		WeightKg: body.WeightKg, BodyFatPct: body.BodyFatPct, MuscleKg: body.MuscleKg,
		Systolic: body.Systolic, Diastolic: body.Diastolic, Pulse: body.Pulse,
	})
}

func (h *handlers) UpdateHealthRecord(ctx context.Context, request oapi.UpdateHealthRecordRequestObject) (oapi.UpdateHealthRecordResponseObject, error) {
	body := request.Body
	return oapi.UpdateHealthRecord204Response{}, h.services.HealthRecord.Save(ctx, getResident(ctx).ID, healthrecord.Record{
		ID: request.ID, Revision: body.Revision, Date: body.Date.Time,
		WeightKg: body.WeightKg, BodyFatPct: body.BodyFatPct, MuscleKg: body.MuscleKg,
		Systolic: body.Systolic, Diastolic: body.Diastolic, Pulse: body.Pulse,
	})
}

func (h *handlers) DeleteHealthRecord(ctx context.Context, request oapi.DeleteHealthRecordRequestObject) (oapi.DeleteHealthRecordResponseObject, error) {
	return oapi.DeleteHealthRecord204Response{}, h.services.HealthRecord.Delete(ctx, getResident(ctx).ID, request.ID)
}

func toHealthRecord(record db.HealthRecord) oapi.HealthRecord {
	return oapi.HealthRecord{
		ID: record.ID, Revision: record.Revision, Date: toDate(record.Date),
		WeightKg: record.WeightKg, BodyFatPct: record.BodyFatPct, MuscleKg: record.MuscleKg, Bmi: record.Bmi,
		Systolic: record.Systolic, Diastolic: record.Diastolic, Pulse: record.Pulse,
	}
}
