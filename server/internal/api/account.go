package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
)

func (h *handlers) GetAccountSummary(ctx context.Context, _ oapi.GetAccountSummaryRequestObject) (oapi.GetAccountSummaryResponseObject, error) {
	summary, err := h.services.Account.GetSummary(ctx, getResident(ctx).ID)
	return oapi.GetAccountSummary200JSONResponse{
		HasRecoveryCode:   summary.HasRecoveryCode,
		Balance:           summary.Balance,
		PendingPoints:     summary.PendingPoints,
		OpenExchangeCount: summary.OpenExchangeCount,
		GiftCodeCount:     summary.GiftCodeCount,
		HealthRecordCount: summary.HealthRecordCount,
		WalkCount:         summary.WalkCount,
		ActivityDayCount:  summary.ActivityDayCount,
	}, err
}

func (h *handlers) DeleteAccount(ctx context.Context, _ oapi.DeleteAccountRequestObject) (oapi.DeleteAccountResponseObject, error) {
	return oapi.DeleteAccount204Response{}, h.services.Account.Delete(ctx, getResident(ctx))
}
