package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/ranking"
)

func (h *handlers) GetRanking(ctx context.Context, request oapi.GetRankingRequestObject) (oapi.GetRankingResponseObject, error) {
	scope := ranking.Scope(request.Params.Scope)
	list, err := h.services.Ranking.Get(ctx, getResident(ctx), scope, ranking.Period(request.Params.Period))
	if err != nil {
		return nil, err
	}
	response := oapi.GetRanking200JSONResponse{
		PeriodStart:      toDate(list.PeriodStart),
		UpdatedAt:        list.UpdatedAt,
		ParticipantCount: list.ParticipantCount,
		Rows:             mapSlice(list.Rows, toRankingRow),
	}
	if scope == ranking.AgeBand {
		response.AgeBand = &list.AgeBand
	}
	if list.Own != nil {
		response.Own = new(toRankingRow(*list.Own))
	} else {
		response.UnrankedReason = new(oapi.RankingUnrankedReason(list.UnrankedReason))
	}
	return response, nil
}

func toRankingRow(row ranking.Row) oapi.RankingRow {
	return oapi.RankingRow{Rank: row.Rank, Nickname: row.Nickname, Steps: row.Steps, IsOwn: row.IsOwn}
}
