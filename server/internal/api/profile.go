package api

import (
	"context"

	"sanpoint.app/server/internal/account"
	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/calendar"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/profile"
	"sanpoint.app/server/internal/web"
)

func (h *handlers) Register(ctx context.Context, request oapi.RegisterRequestObject) (oapi.RegisterResponseObject, error) {
	body := request.Body
	session, err := h.services.Account.Register(ctx, account.Registration{
		Fields: profile.Fields{
			Nickname: body.Nickname, BirthYear: body.BirthYear, Gender: string(body.Gender),
			DistrictID: body.DistrictID, HeightCm: body.HeightCm,
		},
		Municipality:   string(body.Municipality),
		TermsVersion:   body.TermsVersion,
		IdempotencyKey: request.Params.IdempotencyKey,
		ClientAddress:  web.ClientAddress(ctx),
	})
	if err != nil {
		return nil, err
	}
	described, err := h.describeProfile(ctx, session.Profile)
	return oapi.Register201JSONResponse{Token: session.Token, Profile: described}, err
}

func (h *handlers) GetProfile(ctx context.Context, _ oapi.GetProfileRequestObject) (oapi.GetProfileResponseObject, error) {
	described, err := h.describeProfile(ctx, getResident(ctx))
	return oapi.GetProfile200JSONResponse(described), err
}

func (h *handlers) UpdateProfile(ctx context.Context, request oapi.UpdateProfileRequestObject) (oapi.UpdateProfileResponseObject, error) {
	body := request.Body
	updated, err := h.services.Profile.Update(ctx, getResident(ctx), profile.Fields{
		Nickname: body.Nickname, BirthYear: body.BirthYear, Gender: string(body.Gender),
		DistrictID: body.DistrictID, HeightCm: body.HeightCm,
	})
	if err != nil {
		return nil, err
	}
	described, err := h.describeProfile(ctx, updated)
	return oapi.UpdateProfile200JSONResponse(described), err
}

func (h *handlers) describeProfile(ctx context.Context, resident db.Profile) (oapi.Profile, error) {
	residence, err := h.services.Profile.GetResidence(ctx, resident)
	if err != nil {
		return oapi.Profile{}, err
	}
	return oapi.Profile{
		ID:                resident.ID,
		ParticipantNumber: resident.ParticipantNumber,
		Nickname:          resident.Nickname,
		BirthYear:         resident.BirthYear,
		Gender:            oapi.Gender(resident.Gender),
		HeightCm:          resident.HeightCm,
		LatestWeightKg:    resident.LatestWeightKg,
		Municipality:      oapi.MunicipalityCode(resident.Municipality),
		MunicipalityName:  residence.MunicipalityName,
		DistrictID:        resident.DistrictID,
		DistrictName:      residence.DistrictName,
		RegisteredOn:      toDate(calendar.Date(resident.CreatedAt.In(h.services.Clock.Location()))),
		Suspended:         resident.SuspendedAt != nil,

		StepResendRequestedAt: residence.StepResendRequestedAt,
	}, nil
}
