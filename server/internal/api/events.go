package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/event"
)

func (h *handlers) ListEvents(ctx context.Context, _ oapi.ListEventsRequestObject) (oapi.ListEventsResponseObject, error) {
	events, err := h.services.Event.ListUpcoming(ctx, getResident(ctx))
	if err != nil {
		return nil, err
	}
	return oapi.ListEvents200JSONResponse{Events: mapSlice(events, toEvent)}, nil
}

func (h *handlers) GetEvent(ctx context.Context, request oapi.GetEventRequestObject) (oapi.GetEventResponseObject, error) {
	found, err := h.services.Event.GetForResident(ctx, getResident(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetEvent200JSONResponse(toEvent(found)), nil
}

func (h *handlers) CheckInToEvent(ctx context.Context, request oapi.CheckInToEventRequestObject) (oapi.CheckInToEventResponseObject, error) {
	checkin, err := h.services.Event.CheckIn(ctx, event.CheckinRequest{
		ProfileID:      getResident(ctx).ID,
		EventID:        request.ID,
		Code:           request.Body.Code,
		IdempotencyKey: request.Params.IdempotencyKey,
	})
	if err != nil {
		return nil, err
	}
	return oapi.CheckInToEvent201JSONResponse{
		EventID: checkin.EventID, EventTitle: checkin.EventTitle, Points: checkin.Points, Balance: checkin.Balance,
	}, nil
}

func toEvent(row event.ResidentEvent) oapi.Event {
	return oapi.Event{
		ID:          row.Event.ID,
		Title:       row.Event.Title,
		Description: row.Event.Description,
		Venue:       row.Event.Venue,
		StartsAt:    row.Event.StartsAt,
		EndsAt:      row.Event.EndsAt,
		Points:      row.Event.Points,
		ImageID:     row.Event.ImageID,
		Cancelled:   row.Event.CancelledAt != nil,
		CheckedIn:   row.CheckedIn,
	}
}
