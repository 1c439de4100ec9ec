package api

import (
	"context"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/web"
)

func (h *handlers) IssueTransferCode(ctx context.Context, _ oapi.IssueTransferCodeRequestObject) (oapi.IssueTransferCodeResponseObject, error) {
	issued, err := h.services.Account.IssueTransferCode(ctx, getResident(ctx))
	return oapi.IssueTransferCode201JSONResponse{Code: issued.Code, ExpiresAt: issued.ExpiresAt}, err
}

func (h *handlers) IssueRecoveryCode(ctx context.Context, _ oapi.IssueRecoveryCodeRequestObject) (oapi.IssueRecoveryCodeResponseObject, error) {
	code, err := h.services.Account.IssueRecoveryCode(ctx, getResident(ctx))
	return oapi.IssueRecoveryCode201JSONResponse{Code: code}, err
}

func (h *handlers) RedeemTransferCode(ctx context.Context, request oapi.RedeemTransferCodeRequestObject) (oapi.RedeemTransferCodeResponseObject, error) {
	session, err := h.services.Account.Redeem(ctx, account.Redemption{
		Code:           request.Body.Code,
		BirthYear:      request.Body.BirthYear,
		IdempotencyKey: request.Params.IdempotencyKey,
		ClientAddress:  web.ClientAddress(ctx),
	})
	if err != nil {
		return nil, err
	}
	described, err := h.describeProfile(ctx, session.Profile)
	return oapi.RedeemTransferCode200JSONResponse{Token: session.Token, Profile: described}, err
}
