package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/postgres/db"
)

func (h *handlers) ListWalks(ctx context.Context, request oapi.ListWalksRequestObject) (oapi.ListWalksResponseObject, error) {
	page, err := h.services.Walk.List(ctx, getResident(ctx).ID, valueOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return oapi.ListWalks200JSONResponse{Walks: mapSlice(page.Walks, toWalkSummary), NextCursor: page.NextCursor}, nil
}

func (h *handlers) CreateWalk(ctx context.Context, request oapi.CreateWalkRequestObject) (oapi.CreateWalkResponseObject, error) {
	if err := h.services.Walk.Create(ctx, getResident(ctx), fromWalk(*request.Body)); err != nil {
		return nil, err
	}
	return oapi.CreateWalk204Response{}, nil
}

func (h *handlers) GetWalk(ctx context.Context, request oapi.GetWalkRequestObject) (oapi.GetWalkResponseObject, error) {
	walk, err := h.services.Walk.Get(ctx, getResident(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetWalk200JSONResponse(toWalk(walk)), nil
}

func (h *handlers) DeleteWalk(ctx context.Context, request oapi.DeleteWalkRequestObject) (oapi.DeleteWalkResponseObject, error) {
	if err := h.services.Walk.Delete(ctx, getResident(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.DeleteWalk204Response{}, nil
}

func fromWalk(walk oapi.Walk) db.Walk {
	return db.Walk{
		ID: walk.ID, Kind: string(walk.Kind), MallID: walk.MallID,
		StartedAt: walk.StartedAt, EndedAt: walk.EndedAt, DurationS: walk.DurationS,
		DistanceM: walk.DistanceM, Steps: walk.Steps,
		Path: valueOrZero(walk.Path).Coordinates, GapIndexes: valueOrZero(walk.GapIndexes),
	}
}

func toWalk(walk db.Walk) oapi.Walk {
	converted := oapi.Walk{
		ID: walk.ID, Kind: oapi.WalkKind(walk.Kind), MallID: walk.MallID,
		StartedAt: walk.StartedAt, EndedAt: walk.EndedAt, DurationS: walk.DurationS,
		DistanceM: walk.DistanceM, Steps: walk.Steps,
	}
	if len(walk.Path) > 0 {
		converted.Path = &oapi.LineString{Type: oapi.LineStringTypeLineString, Coordinates: walk.Path}
	}
	if len(walk.GapIndexes) > 0 {
		converted.GapIndexes = &walk.GapIndexes
	}
	return converted
}

func toWalkSummary(row db.ListWalksRow) oapi.WalkSummary {
	return oapi.WalkSummary{
		ID: row.ID, Kind: oapi.WalkSummaryKind(row.Kind), MallID: row.MallID,
		StartedAt: row.StartedAt, EndedAt: row.EndedAt, DurationS: row.DurationS,
		DistanceM: row.DistanceM, Steps: row.Steps,
	}
}
