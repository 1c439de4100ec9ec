package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/mall"
	"sanpoint.app/server/internal/postgres/db"
)

func (h *handlers) ListMalls(ctx context.Context, _ oapi.ListMallsRequestObject) (oapi.ListMallsResponseObject, error) {
	malls, err := h.services.Mall.ListActive(ctx, getResident(ctx))
	if err != nil {
		return nil, err
	}
	return oapi.ListMalls200JSONResponse{Malls: mapSlice(malls, toMall)}, nil
}

func (h *handlers) JoinMall(ctx context.Context, request oapi.JoinMallRequestObject) (oapi.JoinMallResponseObject, error) {
	if err := h.services.Mall.Join(ctx, getResident(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.JoinMall204Response{}, nil
}

func (h *handlers) LeaveMall(ctx context.Context, request oapi.LeaveMallRequestObject) (oapi.LeaveMallResponseObject, error) {
	if err := h.services.Mall.Leave(ctx, getResident(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.LeaveMall204Response{}, nil
}

func toMall(row db.ListActiveMallsRow) oapi.Mall {
	return oapi.Mall{
		ID: row.Mall.ID, Name: row.Mall.Name, Address: row.Mall.Address, Description: row.Mall.Description,
		OpensAt: row.Mall.OpensAt, ClosesAt: row.Mall.ClosesAt, Boundary: mall.ComputeOutline(row.Mall), Joined: row.Joined,
	}
}
